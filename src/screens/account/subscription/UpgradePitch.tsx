import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, IconTile, Row } from '../../../components';
import type { LimitedResource } from '../plans';

const BENEFITS = [
  { name: 'sync', icon: 'sync-outline', tone: 'primary' },
  { name: 'staff', icon: 'people-outline', tone: 'success' },
  { name: 'computer', icon: 'laptop-outline', tone: 'warning' },
  { name: 'cloud', icon: 'cloud-done-outline', tone: 'info' },
] as const;

export function UpgradePitch({ resource }: { resource: LimitedResource | undefined }) {
  const { t } = useTranslation('account');
  return (
    <Card>
      <AppText variant="title" role="heading">
        {t(`pitch.titles.${resource ?? 'general'}`)}
      </AppText>
      {BENEFITS.map(({ name, icon, tone }) => (
        <Row key={name}>
          <IconTile icon={icon} tone={tone} size={36} />
          <Column isFlexible>
            <AppText variant="caption">{t(`pitch.${name}`)}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
