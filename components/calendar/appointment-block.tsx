import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { AppointmentSummary } from '@/lib/appointments/queries';

interface AppointmentBlockProps {
  appointment: AppointmentSummary;
  frame: ViewStyle;
}

export function AppointmentBlock({ appointment, frame }: AppointmentBlockProps): ReactElement {
  const navigation = useNavigation();
  const { colors, getTint } = useTheme();
  const timeRange = useFormatter().formatTimeRange(appointment);
  const color = appointment.services[0]?.color ?? colors.primary;
  const details = [timeRange, ...appointment.services.map((service) => service.name)];
  return (
    <Touchable
      accessibilityLabel={[appointment.clientName, ...details].join(', ')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      style={[styles.block, frame, { borderLeftColor: color, backgroundColor: getTint(color) }]}
    >
      <Text variant="control" numberOfLines={1}>
        {appointment.clientName}{' '}
        <Text variant="caption" color="secondaryText">
          {details.join(' · ')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderLeftWidth: 3,
    borderRadius: RADIUS.badge,
  },
});
