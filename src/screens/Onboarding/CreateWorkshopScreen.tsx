import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '../../components';
import { QueryScreen } from '../../components/data';
import type { StoredFile } from '../../device';
import { useSessionActions } from '../../hooks';
import { selectWorkshopId } from '../../redux/sessionSlice';
import type { RootState } from '../../redux/store';
import { useListCountriesQuery, type Workshop } from '../../services/api/generated';
import { useSaveLogo } from '../Settings/useSaveLogo';
import { CreateWorkshopForm } from './CreateWorkshopForm';
import { WorkshopCreated } from './WorkshopCreated';

export function CreateWorkshopScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const countries = useListCountriesQuery();
  const { reloadAccount, chooseMode } = useSessionActions();
  const saveLogo = useSaveLogo();
  const [workshop, setWorkshop] = useState<Workshop | null>(null);
  const [isEntering, setIsEntering] = useState(true);

  /** An upload belongs to the current workshop, so the logo waits until that is the new one. */
  async function trySaveLogo(workshopId: string, logo: StoredFile): Promise<boolean> {
    if (selectWorkshopId(store.getState()) !== workshopId) return false;
    const [outcome] = await Promise.allSettled([saveLogo(logo)]);
    return outcome.status === 'fulfilled';
  }

  async function enterWorkshop(created: Workshop, logo: StoredFile | null): Promise<void> {
    setWorkshop(created);
    await reloadAccount();
    chooseMode({ mode: 'owner', workshopId: created.id });
    setIsEntering(false);
    if (logo && !(await trySaveLogo(created.id, logo))) {
      showToast(t('onboarding.create.logoFailed'), 'error');
    }
  }

  if (workshop) return <WorkshopCreated workshop={workshop} isEntering={isEntering} />;
  return (
    <QueryScreen title={t('onboarding.create.title')} query={countries}>
      {({ items }) => <CreateWorkshopForm presets={items} onCreated={enterWorkshop} />}
    </QueryScreen>
  );
}
