import type { CardLanguage } from '../../catalog/catalog-entry.dto';

export interface LanguageWords {
  /** What stands beside the hit points, in any era. */
  hitPointLabels: string[];
  /** How slab labels name the language. */
  labelNames: string[];
  /** Frequent words of card frames and rule text, separated by commas. */
  stockWords: string;
}

export const WORDS_BY_LANGUAGE: Record<CardLanguage, LanguageWords> = {
  en: {
    hitPointLabels: ['hp'],
    labelNames: [],
    stockWords: `basic, stage, evolves from, weakness, resistance, retreat, trainer, supporter,
      stadium, energy, ability, attack, damage, opponent, your turn, your deck, your hand, discard,
      flip a coin, if heads, search your, shuffle, this card, this Pokémon, defending, benched,
      you may, of your, during, attached, put this, for each, knocked out, when your, length,
      weight, choose, prize cards, instead, strike`,
  },
  de: {
    hitPointLabels: ['kp'],
    labelNames: ['german', 'deutsch'],
    stockWords: `basis, phase, entwickelt sich, schwäche, resistenz, rückzug, trainer, unterstützer,
      stadion, energie, fähigkeit, angriff, schaden, gegner, deines Zuges, dein Deck, deine Hand,
      Ablagestapel, wirf eine, Münze, bei Kopf, durchsuche, mische, diese Karte, dieses Pokémon,
      verteidigende, du kannst, deiner, während, angelegt, für jede, kampfunfähig, wenn du, Größe,
      Gewicht, wähle, Karten, nicht, Preiskarten, fokussierter, fließender`,
  },
  fr: {
    hitPointLabels: ['pv'],
    labelNames: ['french', 'francais'],
    stockWords: `niveau, évolution de, faiblesse, résistance, retraite, dresseur, supporter, objet,
      énergie, talent, attaque, dégâts, adversaire, votre tour, votre deck, votre main, défausse,
      lancez, une pièce, cherchez, mélangez, cette carte, ce Pokémon, défenseur, vous pouvez,
      de votre, pendant, inflige, pour chaque, lorsque, taille, poids, choisissez, piochez, cartes,
      ne peut pas, récompense, base, poing, mille`,
  },
  it: {
    hitPointLabels: ['pv', 'ps'],
    labelNames: ['italian'],
    stockWords: `si evolve da, evoluzione di, debolezza, resistenza, ritirata, allenatore, aiuto,
      strumento, energia, abilità, attacco, danni, avversario, tuo turno, tuo mazzo, in mano,
      scarta, lancia una, moneta, se esce testa, cerca nel, rimischia, questa carta, questo,
      difensore, panchina, dei tuoi, del tuo, durante il, infligge, assegna, per ogni, quando,
      altezza, scegli, pesca, viene, non può, carte premio, base, colpo`,
  },
  es: {
    hitPointLabels: ['pi', 'pv', 'ps'],
    labelNames: ['spanish', 'espanol'],
    stockWords: `básico, evoluciona de, debilidad, resistencia, retirada, entrenador, partidario,
      objeto, energía, habilidad, ataque, puntos de daño, tu rival, tu turno, tu baraja, tu mano,
      descarta, lanza una, moneda, si sale cara, busca en, esta carta, este Pokémon, defensor,
      banca, puedes, de tus, durante tu, unida a, por cada, cuando, altura, elige, hace, de las,
      de los, jugador, no puede, golpe`,
  },
  pt: {
    hitPointLabels: ['pv', 'ps'],
    labelNames: ['portuguese'],
    stockWords: `básico, estágio, evolui de, fraqueza, resistência, recuo, recuar, treinador,
      apoiador, energia, habilidade, ataque, pontos de dano, oponente, sua vez, seu turno, baralho,
      sua mão, descarte, jogue uma, moeda, se sair cara, procure, esta carta, este card,
      este Pokémon, defensor, banco, você pode, dos seus, do seu, ligada a, para cada, quando,
      altura, escolha, causa, jogador, não pode, golpe`,
  },
  ja: {
    hitPointLabels: ['hp'],
    labelNames: ['japanese', 'jpn'],
    stockWords: '弱点, 抵抗力, 進化, 特性, 相手, 自分, 山札, 手札',
  },
};
