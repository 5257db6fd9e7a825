import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile, STAGE_APPEARANCES, STAGE_SEQUENCE, TileGrid } from '../../components';
import { useAppNavigation } from '../../navigation';
import type { OrderFigures } from '../../services/api/generated';

export function StageTiles({ orders }: { orders: OrderFigures }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TileGrid>
      {STAGE_SEQUENCE.filter(stage => stage !== 'delivered').map(stage => (
        <CountTile
          key={stage}
          {...STAGE_APPEARANCES[stage]}
          label={t(stage === 'awaiting_approval' ? 'home.forApproval' : `common.stages.${stage}`)}
          value={orders.stages[stage]}
          onPress={() => navigation.navigate('WorkOrders', { stage })}
        />
      ))}
      <CountTile
        {...STAGE_APPEARANCES.delivered}
        label={t('home.owner.deliveredToday')}
        value={orders.views.delivered_today}
        onPress={() => navigation.navigate('WorkOrders', { view: 'delivered_today' })}
      />
    </TileGrid>
  );
}
