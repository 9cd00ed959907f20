import { hitKind, type SearchRequest } from '@porchlight/common/contracts/search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { MenuSheet } from '../../components/MenuSheet';
import { Row } from '../../components/Row';
import { useGroups } from '../../services/groups';

export type Filters = Omit<SearchRequest, 'query'>;

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

export function SearchFilters({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const places = [
    { id: undefined, colour: undefined, name: t('search.allGroups') },
    ...(useGroups().data ?? []),
  ];
  return (
    <Row wrap>
      {hitKind.options.map((kind) => (
        <Chip
          key={kind}
          label={t(`search.kinds.${kind}`)}
          chosen={filters.kind === kind}
          onPress={() => onChange({ ...filters, kind: filters.kind === kind ? undefined : kind })}
        />
      ))}
      <Chip
        label={places.find(({ id }) => id === filters.groupId)?.name ?? ''}
        leading={<Icon icon={ChevronDown} size={14} />}
        onPress={() => setPicking(true)}
      />
      <MenuSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t('search.pickGroup')}
        items={places.map(({ id, name, colour }) => ({
          label: name,
          leading: colour ? <Avatar name={name} colour={colour} size={24} /> : <Icon icon={Users} />,
          chosen: id === filters.groupId,
          onPress: () => onChange({ ...filters, groupId: id }),
        }))}
      />
    </Row>
  );
}
