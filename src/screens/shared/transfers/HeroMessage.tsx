import {StyleSheet, View} from 'react-native';
import {AppText, useChangeAnnouncement} from '../../../components';
import {SPACING, type Tone} from '../../../theme';

interface HeroMessageProps {
  title: string;
  message: string;
  tone?: Tone;
}

/** The text below a transfer's gauge. A change of `title` is announced. */
export const HeroMessage = ({title, message, tone}: HeroMessageProps) => {
  useChangeAnnouncement(title);
  return (
    <View style={styles.message}>
      <AppText variant="title" color={tone} align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({message: {gap: SPACING.xs}});
