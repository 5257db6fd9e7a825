import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Row,
  SegmentedControl,
  Stack,
  StatusChip,
  VEHICLE_VIEWS,
  VehicleOutline,
} from '../../components';
import type { DamageMark } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { numberMarks } from '../CheckIn/damageMarks';

/** The damage recorded at check-in, numbered as on the job card. */
export function DamageCard({ marks }: { marks: DamageMark[] }): ReactElement {
  const { t } = useTranslation();
  const markedViews = VEHICLE_VIEWS.filter(view => marks.some(mark => mark.view === view));
  const [selectedView, setSelectedView] = useState(markedViews[0]);
  if (!selectedView) {
    return (
      <Card>
        <AppText tone="secondary">{t('workOrders.condition.noDamage')}</AppText>
      </Card>
    );
  }

  const numberedMarks = numberMarks(marks);
  const options = markedViews.map(value => ({ value, label: t(`common.vehicleViews.${value}`) }));
  return (
    <Card>
      {options.length > 1 && (
        <SegmentedControl options={options} value={selectedView} onChange={setSelectedView} />
      )}
      <VehicleOutline
        view={selectedView}
        accessibilityLabel={t(`common.vehicleViews.${selectedView}`)}
        marks={numberedMarks.filter(mark => mark.view === selectedView)}
      />
      {numberedMarks.map(({ number, tone, label, view, note }) => (
        <Row key={number}>
          <StatusChip tone={tone} label={label} />
          <Stack flex>
            <AppText variant="caption" tone="secondary">
              {joinDetails(t(`common.vehicleViews.${view}`), note)}
            </AppText>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
