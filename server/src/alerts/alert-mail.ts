import type { UiLanguage } from '../common/schemas';
import type { MailContent } from '../mail/mailer';
import type { AlertDto } from './alert.dto';

const MAX_LISTED_ALERT_COUNT = 50;

interface MailTexts {
  formats: Formats;
  /** Follows a count above one. */
  alerts: string;
  estimate: string;
  truncationNote: string;
  footer: string;
}

interface Formats {
  euros: Intl.NumberFormat;
  percent: Intl.NumberFormat;
  date: Intl.DateTimeFormat;
}

function createFormats(locale: string): Formats {
  return {
    euros: new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: 'EUR',
    }),
    percent: new Intl.NumberFormat(locale, {
      style: 'percent',
      signDisplay: 'always',
      minimumFractionDigits: 1,
    }),
    date: new Intl.DateTimeFormat(locale, {
      dateStyle: 'medium',
      timeZone: 'UTC',
    }),
  };
}

const TEXTS_BY_LANGUAGE: Record<UiLanguage, MailTexts> = {
  en: {
    formats: createFormats('en-IE'),
    alerts: 'price alerts',
    estimate: 'Estimate',
    truncationNote: 'These are the largest moves. The app lists them all.',
    footer:
      'Prices are estimates and carry no guarantee.\nYou can turn these e-mails off in Foilworth under Settings.',
  },
  de: {
    formats: createFormats('de-DE'),
    alerts: 'Preisalarme',
    estimate: 'Schätzung',
    truncationNote:
      'Das sind die größten Bewegungen. Alle findest du in der App.',
    footer:
      'Preise sind Schätzungen ohne Gewähr.\nDu kannst diese E-Mails in Foilworth unter Einstellungen abschalten.',
  },
  fr: {
    formats: createFormats('fr-FR'),
    alerts: 'alertes de prix',
    estimate: 'Estimation',
    truncationNote:
      'Voici les plus fortes variations. L’app les affiche toutes.',
    footer:
      'Les prix sont des estimations, sans garantie.\nVous pouvez désactiver ces e-mails dans les réglages de Foilworth.',
  },
  it: {
    formats: createFormats('it-IT'),
    alerts: 'avvisi di prezzo',
    estimate: 'Stima',
    truncationNote:
      'Queste sono le variazioni maggiori. Le trovi tutte nell’app.',
    footer:
      'I prezzi sono stime e non sono garantiti.\nPuoi disattivare queste e-mail nelle impostazioni di Foilworth.',
  },
  es: {
    formats: createFormats('es-ES'),
    alerts: 'alertas de precio',
    estimate: 'Estimación',
    truncationNote: 'Estos son los mayores movimientos. En la app están todos.',
    footer:
      'Los precios son estimaciones sin garantía.\nPuedes desactivar estos correos en los ajustes de Foilworth.',
  },
};

/** Returns `Charizard (PSA 10) +12.0%`. */
function formatHeadline(
  { entry, tier, changePercent }: AlertDto,
  { formats }: MailTexts,
): string {
  const tierLabel = tier.replace('raw_', '').replace('_', ' ');
  const name = tier === 'sealed' ? entry.name : `${entry.name} (${tierLabel})`;
  return `${name} ${formats.percent.format(changePercent / 100)}`;
}

function formatParagraph(alert: AlertDto, texts: MailTexts): string {
  const { entry, finish, price, basePriceEur } = alert;
  const { euros, date } = texts.formats;
  const lines = [
    [formatHeadline(alert, texts)],
    [
      entry.setName,
      entry.printedNumber,
      entry.language?.toUpperCase(),
      entry.finishes.length > 1 && finish,
    ],
    [
      `${euros.format(Number(basePriceEur))} → ${euros.format(Number(price.valueEur))}`,
    ],
    [
      price.estimateReason && texts.estimate,
      price.source,
      date.format(new Date(price.date)),
    ],
  ];
  return lines
    .map(parts => parts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

/** `alerts` is not empty, and has the most important first. */
export function createAlertMail(
  language: UiLanguage,
  alerts: AlertDto[],
): MailContent {
  const texts = TEXTS_BY_LANGUAGE[language];
  const headline = formatHeadline(alerts[0], texts);
  const paragraphs = alerts
    .slice(0, MAX_LISTED_ALERT_COUNT)
    .map(alert => formatParagraph(alert, texts));
  if (alerts.length > MAX_LISTED_ALERT_COUNT) {
    paragraphs.push(texts.truncationNote);
  }
  return {
    subject:
      alerts.length === 1
        ? headline
        : `${alerts.length} ${texts.alerts}: ${headline}, …`,
    text: [...paragraphs, texts.footer].join('\n\n'),
  };
}
