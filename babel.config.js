module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.FOILWORTH_API_URL ?? '');
  if (api.env('production') && !apiUrl.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// address in FOILWORTH_API_URL; received "${apiUrl}".`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['FOILWORTH_API_URL'] },
      ],
      'react-native-worklets/plugin',
    ],
  };
};
