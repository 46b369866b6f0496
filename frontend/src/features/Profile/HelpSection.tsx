import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Shield from 'lucide-react-native/icons/shield';

import { ListRow } from '../../components/ListRow';
import { NOT_THERAPY_NOTICE } from '../../domain/support';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ProfileSection } from './ProfileSection';

export function HelpSection() {
  const navigation = useAppNavigation();

  return (
    <ProfileSection title="Help">
      <ListRow
        icon={HeartHandshake}
        title="Get support"
        subtitle={NOT_THERAPY_NOTICE}
        onPress={() => {
          navigation.navigate('Support');
        }}
      />
      <ListRow
        icon={FileText}
        title="Terms"
        onPress={() => {
          navigation.navigate('Legal', { document: 'terms' });
        }}
      />
      <ListRow
        icon={Shield}
        title="Privacy"
        onPress={() => {
          navigation.navigate('Legal', { document: 'privacy' });
        }}
      />
    </ProfileSection>
  );
}
