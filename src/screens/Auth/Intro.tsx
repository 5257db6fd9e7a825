import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, IconBadge, Stack, type IconName } from '../../components';
import { spacing, type Tone } from '../../constants';

interface IntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The centred icon and explanation that open a screen with a single purpose. */
export function Intro({ icon, tone = 'accent', title, message }: IntroProps): ReactElement {
  return (
    <Stack align="center" style={styles.intro}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Stack gap="xs">
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ intro: { padding: spacing.sm } });
