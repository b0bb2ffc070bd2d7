import {View} from 'react-native';
import {AppText, Banner, Card, Icon} from '../../components';
import {
  describeAbort,
  describeChannel,
} from '../../domain/flightComputer/describeDeployment';
import {
  describeSimultaneousCharges,
  findSimultaneousCharges,
  type NamedConfig,
} from '../../domain/readiness/findSimultaneousCharges';
import type {UnitSystem} from '../../domain/settings';
import {joinSentences} from '../../domain/voice/phrases';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

interface Props {
  computers: (NamedConfig & {id: string})[];
  units: UnitSystem;
}

export const SettingsComparisonCard = ({computers, units}: Props) => {
  const styles = useStyles();
  const chargePairs = findSimultaneousCharges(computers);
  const simultaneousChannels = chargePairs.flat().map(({channel}) => channel);

  return (
    <Card title="Primary and backup">
      {chargePairs.length > 0 && (
        <Banner
          tone="caution"
          title="Charges fire together"
          message={joinSentences([
            ...chargePairs.map(describeSimultaneousCharges),
            'Two charges at once can burst the airframe. Give the backup a delay or a lower height',
          ])}
        />
      )}
      <View style={styles.columns}>
        {computers.map(({id, name, config}) => (
          <View key={id} style={styles.column}>
            <AppText variant="bodyStrong">{name}</AppText>
            {config.channels
              .filter(({trigger}) => trigger !== 'off')
              .map(channel => {
                const isSimultaneous = simultaneousChannels.includes(channel);
                return (
                  <View key={channel.index} accessible>
                    <View style={styles.channelTitle}>
                      <AppText
                        variant="label"
                        color={isSimultaneous ? 'caution' : 'text'}>
                        Channel {channel.index}
                      </AppText>
                      {isSimultaneous && (
                        <Icon name="alert" size={16} color="caution" />
                      )}
                    </View>
                    <AppText variant="caption">
                      {describeChannel(channel, units)}
                    </AppText>
                  </View>
                );
              })}
            <AppText variant="caption" color="textSecondary">
              {describeAbort(config)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  column: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
  },
  channelTitle: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
}));
