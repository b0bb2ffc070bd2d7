import {View} from 'react-native';
import {AppText} from '../../../components';
import type {ConfigDifference} from '../../../domain/flightComputer/diffDeploymentConfigs';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';

interface ConfigDifferenceListProps {
  differences: ConfigDifference[];
  beforeLabel: string;
  afterLabel: string;
}

export const ConfigDifferenceList = ({
  differences,
  beforeLabel,
  afterLabel,
}: ConfigDifferenceListProps) => {
  const styles = useStyles();
  const renderValue = (
    label: string,
    value: string,
    color: 'text' | 'danger',
  ) => (
    <View style={styles.value}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
    </View>
  );
  return (
    <View style={styles.list}>
      {differences.map(({label, before, after}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}. ${beforeLabel}: ${before}. ${afterLabel}: ${after}`}
          style={styles.difference}>
          <AppText variant="bodyStrong">{label}</AppText>
          <View style={styles.values}>
            {renderValue(beforeLabel, before, 'text')}
            {renderValue(afterLabel, after, 'danger')}
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  list: {gap: SPACING.sm},
  difference: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
  },
  values: {flexDirection: 'row', gap: SPACING.md},
  value: {flex: 1},
}));
