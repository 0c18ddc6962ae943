import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { IMAGE_QUERY_OPTIONS, useGetImageQuery } from '../../store/mediaApi';
import { createThemedStyles, RADIUS } from '../../theme';
import Icon from '../Icon';

const ICON_SIZE_RATIO = 0.6;

interface AvatarProps {
  /** The path of an upload on the server. */
  url: string | null;
  /** A picked photo that is not uploaded yet. It takes the place of `url`. */
  localUri?: string;
  size: number;
}

const Avatar: FC<AvatarProps> = ({ url, localUri, size }) => {
  const styles = useStyles();
  const imageQuery = useGetImageQuery(url ?? skipToken, IMAGE_QUERY_OPTIONS);
  const uri = localUri ?? imageQuery.currentData;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="account" size={size * ICON_SIZE_RATIO} color="primary" />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryMuted,
  },
}));

export default Avatar;
