import type { UiLanguage } from '../common/schemas';
import type { MailContent } from '../mail/mailer';

export function createSignInMail(
  language: UiLanguage,
  code: string,
  lifetimeMinutes: number,
): MailContent {
  const translations: Record<UiLanguage, MailContent> = {
    en: {
      subject: `${code} is your Foilworth code`,
      text: `Enter ${code} in Foilworth to sign in. The code works once, for ${lifetimeMinutes} minutes.\n\nIf you did not ask for it, ignore this message.`,
    },
    de: {
      subject: `${code} ist dein Foilworth-Code`,
      text: `Gib ${code} in Foilworth ein, um dich anzumelden. Der Code gilt einmalig für ${lifetimeMinutes} Minuten.\n\nFalls du ihn nicht angefordert hast, ignoriere diese Nachricht.`,
    },
    fr: {
      subject: `${code} est votre code Foilworth`,
      text: `Saisissez ${code} dans Foilworth pour vous connecter. Ce code est valable une fois, pendant ${lifetimeMinutes} minutes.\n\nSi vous ne l’avez pas demandé, ignorez ce message.`,
    },
    it: {
      subject: `${code} è il tuo codice Foilworth`,
      text: `Inserisci ${code} in Foilworth per accedere. Il codice vale una sola volta, per ${lifetimeMinutes} minuti.\n\nSe non l’hai richiesto, ignora questo messaggio.`,
    },
    es: {
      subject: `${code} es tu código de Foilworth`,
      text: `Introduce ${code} en Foilworth para iniciar sesión. El código vale una sola vez, durante ${lifetimeMinutes} minutos.\n\nSi no lo has pedido, ignora este mensaje.`,
    },
  };
  return translations[language];
}
