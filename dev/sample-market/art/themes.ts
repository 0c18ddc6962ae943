import type { CardElement } from '../types';

export interface SpriteGroup {
  spriteIds: string[];
  colors: string[];
}

export interface Theme {
  /** The color of the card's frame and energy symbol. */
  color: string;
  auraColor: string;
  /** Alternative skies, each as its zenith and horizon colors. */
  skies: [string, string][];
  ridgeColor: string;
  groundColor: string;
  skyObjects: SpriteGroup;
  landmarks: SpriteGroup;
  groundObjects: SpriteGroup;
  foreground: SpriteGroup;
  particles: SpriteGroup;
}

function createGroup(spriteIds: string[], ...colors: string[]): SpriteGroup {
  return { spriteIds, colors };
}

export const THEMES: Record<CardElement, Theme> = {
  grass: {
    color: '#58b040',
    auraColor: '#f6ffb0',
    skies: [
      ['#3fb4e0', '#f2fbc4'],
      ['#2f9c94', '#ffeea0'],
      ['#f09aa8', '#fff3c0'],
    ],
    ridgeColor: '#3a8f88',
    groundColor: '#62b844',
    skyObjects: createGroup(['cloud'], '#ffffff', '#f4fbe6'),
    landmarks: createGroup(
      ['tree', 'tree', 'pine'],
      '#2f9457',
      '#57b046',
      '#1f7a5c',
      '#f2a0b8',
    ),
    groundObjects: createGroup(
      ['flower', 'flower', 'toadstool'],
      '#ff7a8a',
      '#fff4f0',
      '#ffb63c',
      '#b48cf2',
    ),
    foreground: createGroup(['fern'], '#17603e', '#247a3c'),
    particles: createGroup(['leaf'], '#d4f56a', '#ffd9e4'),
  },
  fire: {
    color: '#f65f28',
    auraColor: '#ffb838',
    skies: [
      ['#4a1c62', '#ffa040'],
      ['#a02454', '#ffd070'],
      ['#231a52', '#ff7a52'],
    ],
    ridgeColor: '#7a2850',
    groundColor: '#7a3440',
    skyObjects: createGroup(['cloud'], '#e8706a', '#ffab78'),
    landmarks: createGroup(['volcano', 'rock', 'pine'], '#4c1f42', '#64284a'),
    groundObjects: createGroup(['ember', 'crystal'], '#ff8a2a', '#ff5a36'),
    foreground: createGroup(['rock'], '#34162e', '#4a2036'),
    particles: createGroup(['ember', 'sparkle'], '#ffc23c', '#ff8a3c'),
  },
  water: {
    color: '#2f9be0',
    auraColor: '#b0fff6',
    skies: [
      ['#7ff0ee', '#1478c8'],
      ['#38b6f0', '#2a48b0'],
      ['#b8fbe0', '#0f93b0'],
    ],
    ridgeColor: '#14508f',
    groundColor: '#e6d49a',
    skyObjects: createGroup(['fish'], '#ffb03c', '#ff7a6a', '#ffe66a'),
    landmarks: createGroup(
      ['kelp', 'kelp', 'coral'],
      '#128a86',
      '#2fb88a',
      '#7a62c9',
    ),
    groundObjects: createGroup(
      ['coral', 'coral', 'blossom'],
      '#ff6f86',
      '#ff9f4a',
      '#b878ea',
    ),
    foreground: createGroup(['kelp', 'coral'], '#0d5470', '#12706e'),
    particles: createGroup(['bubble'], '#ffffff'),
  },
  lightning: {
    color: '#f5c518',
    auraColor: '#ffe98a',
    skies: [
      ['#2a2a9c', '#8fd0ff'],
      ['#3a2a7a', '#f09ac0'],
      ['#123a66', '#b8f0d0'],
    ],
    ridgeColor: '#3f3f86',
    groundColor: '#b0a83e',
    skyObjects: createGroup(['thundercloud', 'cloud'], '#7a74b8', '#a39ad0'),
    landmarks: createGroup(['pine', 'pine', 'windmill'], '#2a4a66', '#35606a'),
    groundObjects: createGroup(['crystal', 'flower'], '#ffdf3c', '#7fe4ff'),
    foreground: createGroup(['fern', 'rock'], '#39452f', '#3b3f5c'),
    particles: createGroup(['sparkle'], '#fff27a', '#b8f4ff'),
  },
  psychic: {
    color: '#b565d0',
    auraColor: '#ffb8f0',
    skies: [
      ['#35207f', '#ffa8d4'],
      ['#1d2a80', '#a8f0f0'],
      ['#7a38b0', '#ffd8b0'],
    ],
    ridgeColor: '#6a48b8',
    groundColor: '#9466cf',
    skyObjects: createGroup(
      ['planet', 'planet', 'cloud'],
      '#ffc4e4',
      '#ffd98a',
      '#b8c8ff',
    ),
    landmarks: createGroup(
      ['crystal', 'tower', 'tree'],
      '#8a5fe0',
      '#e07ac9',
      '#5f6fd9',
    ),
    groundObjects: createGroup(['crystal', 'toadstool'], '#6fe8e0', '#ff9ad5'),
    foreground: createGroup(['crystal', 'fern'], '#43268a', '#5b2f9c'),
    particles: createGroup(['sparkle'], '#ffffff', '#ffe9a0'),
  },
  fighting: {
    color: '#cf7a3a',
    auraColor: '#fff0b8',
    skies: [
      ['#2f9fd6', '#ffe6b0'],
      ['#e0646a', '#ffe08a'],
    ],
    ridgeColor: '#b8604f',
    groundColor: '#e8ac62',
    skyObjects: createGroup(['cloud'], '#fff6e6', '#ffe2c4'),
    landmarks: createGroup(['mesa'], '#c95f3c', '#dd7f48'),
    groundObjects: createGroup(['cactus', 'rock'], '#e0705a', '#c98a5a'),
    foreground: createGroup(['rock', 'fern'], '#7a3a2e', '#8f4c30'),
    particles: createGroup(['leaf', 'sparkle'], '#fff0c8', '#f2b25a'),
  },
  darkness: {
    color: '#6f9cb8',
    auraColor: '#6ab8ff',
    skies: [
      ['#0b1238', '#3f8fa8'],
      ['#170f3d', '#a04f9c'],
      ['#0a1f3f', '#5f6fd0'],
    ],
    ridgeColor: '#222a5e',
    groundColor: '#2c5068',
    skyObjects: createGroup(['cloud', 'sparkle'], '#5a62a8', '#7f86c4'),
    landmarks: createGroup(['pine', 'pine', 'tower'], '#141a42', '#1c2852'),
    groundObjects: createGroup(['toadstool', 'flower'], '#4fe0d8', '#c47af5'),
    foreground: createGroup(['fern'], '#0c1430', '#152244'),
    particles: createGroup(['sparkle'], '#f4ff9a', '#a8f0ff'),
  },
  colorless: {
    color: '#b5ada0',
    auraColor: '#ffffff',
    skies: [
      ['#3d9bf0', '#e0f6ff'],
      ['#8a9cf0', '#ffe0d0'],
    ],
    ridgeColor: '#6f8fd0',
    groundColor: '#92cf5c',
    skyObjects: createGroup(['cloud'], '#ffffff'),
    landmarks: createGroup(
      ['windmill', 'tree', 'tree'],
      '#e8834a',
      '#f0b040',
      '#6ab85a',
    ),
    groundObjects: createGroup(['flower'], '#ffffff', '#ff9ab8', '#8ab4ff'),
    foreground: createGroup(['fern'], '#3a8a48', '#54a046'),
    particles: createGroup(['blossom', 'leaf'], '#ffffff', '#ffd6e4'),
  },
};
