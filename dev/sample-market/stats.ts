import { Random } from './random';
import { ATTACK_ROWS, EFFECT_ROWS } from './tables';
import {
  type CardElement,
  type CreatureStats,
  STAGES,
  type Subject,
  type Translations,
} from './types';

const WEAKNESSES: Record<CardElement, CardElement> = {
  grass: 'fire',
  fire: 'water',
  water: 'lightning',
  lightning: 'fighting',
  psychic: 'darkness',
  fighting: 'psychic',
  darkness: 'grass',
  colorless: 'fighting',
};

export function createStats({ names, stage, element }: Subject): CreatureStats {
  const random = new Random(names.en);
  const stageIndex = STAGES.indexOf(stage);
  const firstAttackIndex = stageIndex + random.pickItem([0, 1]);
  const firstEffectIndex = random.pickItem([0, 1, 2, 3]);
  const attacks = ATTACK_ROWS.filter(row => row.element === element)
    .slice(firstAttackIndex, firstAttackIndex + 2)
    .map((attackNames, index) => {
      const power = stageIndex + index;
      const maximumCost: CardElement[] = [
        element,
        element,
        'colorless',
        'colorless',
      ];
      return {
        names: attackNames,
        effects: EFFECT_ROWS[firstEffectIndex + index],
        cost: maximumCost.slice(0, power + 1),
        damage: power * 40 + random.pickItem([10, 20, 30]),
      };
    });
  return {
    hp: stageIndex * 50 + random.pickItem([50, 60, 70, 80]),
    attacks,
    weakness: WEAKNESSES[element],
    retreatCost: stageIndex + 1,
  };
}

export function getItemEffect({ names }: Subject): Translations {
  return new Random(names.en).pickItem(EFFECT_ROWS);
}
