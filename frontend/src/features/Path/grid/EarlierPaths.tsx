import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { ROOT_ICONS } from '../../../design/rootIcons';
import { getLocalDate } from '../../../domain/calendarDate';
import { formatDayAndMonth } from '../../../domain/dateFormat';
import { ROOT_NAMES } from '../../../domain/roots';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useDeviceState';
import { useRows } from '../../../hooks/useRows';

const PAGE_SIZE = 5;

export function EarlierPaths() {
  const navigation = useAppNavigation();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // A member has at most one path for each assessment, so the list stays short.
  const paths = useRows('path', { isDescending: true })?.filter(
    ({ status }) => status !== 'active',
  );
  if (!paths?.length) return null;

  return (
    <Stack>
      <SectionHeader title="Earlier paths" />
      <ListGroup>
        {paths.slice(0, visibleCount).map(({ id, focusRoot, createdAt }) => (
          <ListRow
            key={id}
            icon={ROOT_ICONS[focusRoot]}
            title={ROOT_NAMES[focusRoot]}
            subtitle={`Started ${formatDayAndMonth(getLocalDate(new Date(createdAt)), today)}`}
            onPress={() => {
              navigation.navigate('PathReview', { pathId: id });
            }}
          />
        ))}
      </ListGroup>
      {paths.length > visibleCount && (
        <Button
          label="Show more paths"
          variant="quiet"
          onPress={() => {
            setVisibleCount(visibleCount + PAGE_SIZE);
          }}
        />
      )}
    </Stack>
  );
}
