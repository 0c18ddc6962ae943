import type { FC, PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/social/Avatar';
import Stat from '../../components/Stat';
import StatRow from '../../components/StatRow';
import Surface from '../../components/Surface';
import Touchable from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme';
import type { CollectorListName, CollectorProfile } from '../../types/social';

interface ProfileSummaryProps extends PropsWithChildren {
  profile: CollectorProfile;
}

/** `children` is the profile's main button. */
const ProfileSummary: FC<ProfileSummaryProps> = ({ profile, children }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();

  // Only a profile's owner can open its lists.
  const renderCount = (
    listName: CollectorListName,
    count: number,
  ): ReactElement => {
    const statProps = {
      label: t(`profile.lists.${listName}.title`),
      value: formatter.formatNumber(count),
    };
    return profile.isSelf ? (
      <Touchable
        onPress={() => navigation.navigate('CollectorList', { listName })}
        style={styles.countButton}
      >
        <Stat {...statProps} color="primary" />
      </Touchable>
    ) : (
      <Stat {...statProps} />
    );
  };

  return (
    <Surface style={styles.summary}>
      <View style={styles.identity}>
        <Avatar url={profile.avatarUrl} size={72} />
        <View style={styles.names}>
          <AppText role="heading" variant="title">
            {profile.displayName}
          </AppText>
          <AppText color="textSecondary">{`@${profile.handle}`}</AppText>
        </View>
      </View>
      {profile.bio ? <AppText>{profile.bio}</AppText> : null}
      <StatRow>
        {renderCount('followers', profile.followerCount)}
        {renderCount('following', profile.followingCount)}
        {profile.vaultValueEur !== null && (
          <Stat
            label={t('profile.vaultValue')}
            value={formatter.formatEuros(profile.vaultValueEur)}
          />
        )}
      </StatRow>
      {children}
    </Surface>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  names: { flex: 1 },
  countButton: { flexGrow: 1, minWidth: '28%' },
});

export default ProfileSummary;
