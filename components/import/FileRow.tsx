import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, Row, RowGroup, type IconName } from '@/components/ui';

interface Props {
  icon: IconName;
  color: string;
  name: string;
  detail?: string;
  onChange: () => void;
}

export function FileRow({ icon, color, name, detail, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        title={name}
        subtitle={detail}
        leading={<IconTile icon={icon} color={color} />}
        trailing={
          <Button
            label={t('import.changeFile')}
            variant="secondary"
            size="small"
            onPress={onChange}
          />
        }
      />
    </RowGroup>
  );
}
