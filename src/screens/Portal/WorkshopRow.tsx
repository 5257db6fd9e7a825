import type { ReactElement } from 'react';
import { Avatar, IconButton, ListRow } from '../../components';
import { useServerFiles } from '../../hooks';
import type { PortalWorkshop } from '../../services/api/generated';
import { formatPhone, joinDetails } from '../../utils';
import { useCallAction } from './useCallAction';

export function WorkshopRow({ workshop }: { workshop: PortalWorkshop }): ReactElement {
  const { resolveUrl } = useServerFiles();
  const callAction = useCallAction(workshop.phone);
  const logoUri = workshop.logo ? resolveUrl(workshop.logo.thumbnail_url) : undefined;
  return (
    <ListRow
      leading={<Avatar name={workshop.name} imageUri={logoUri} />}
      title={workshop.name}
      subtitle={joinDetails(workshop.city, formatPhone(workshop.phone))}
      action={callAction && <IconButton variant="muted" {...callAction} />}
    />
  );
}
