import { useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import ChoiceGroup from '../../components/ChoiceGroup';
import EntryCard from '../../components/EntryCard';
import InputBox from '../../components/Forms/InputBox';
import IconAction from '../../components/IconAction';
import PagedListBody from '../../components/Layout/PagedListBody';
import TabLayout from '../../components/Layout/TabLayout';
import StatusMessage from '../../components/StatusMessage';
import { MAX_SEARCH_LENGTH } from '../../constants/limits.constants';
import { PRACTICE_TYPE_LABELS } from '../../constants/practice.constants';
import { ROUTES } from '../../constants/routes.constants';
import { createOptions } from '../../helpers/collection.helper';
import { describeSessionEntry } from '../../helpers/session.helper';
import useSessionActions from '../../hooks/Practice/useSessionActions';
import { useSessionSearch } from '../../hooks/Practice/useSessionQueries';
import { styles } from '../../styles/layout.styles';

const TYPE_OPTIONS = [{ value: null, label: 'All' }, ...createOptions(PRACTICE_TYPE_LABELS)];

const NO_SESSIONS_STATE = (
  <StatusMessage
    icon="golf-tee"
    title="No sessions yet — start your first."
    message="Log each ball with one tap, then write down what clicked."
  />
);

const NO_MATCHES_STATE = (
  <StatusMessage
    icon="magnify"
    title="No sessions match"
    message="Try fewer words or another practice type."
  />
);

const PracticeScreen = () => {
  const navigation = useNavigation();
  const { openSession } = useSessionActions();
  const [typedQuery, setTypedQuery] = useState('');
  const [type, setType] = useState(null);
  const search = useSessionSearch(typedQuery, type);
  const isFiltered = search.searchQuery.trim() !== '' || type !== null;

  return (
    <TabLayout
      title="Practice"
      action={
        <ActionButton
          label="New session"
          icon="plus"
          variant="primary"
          size="compact"
          onPress={() => navigation.navigate(ROUTES.NEW_SESSION)}
        />
      }
    >
      <View style={styles.inset}>
        <InputBox
          role="searchbox"
          aria-label="Search"
          placeholder="Search notes and clubs"
          icon="magnify"
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={MAX_SEARCH_LENGTH}
          value={typedQuery}
          accessory={
            typedQuery !== '' && (
              <IconAction
                icon="close"
                label="Clear"
                tone="quiet"
                onPress={() => setTypedQuery('')}
              />
            )
          }
          onChangeText={setTypedQuery}
        />
        <ChoiceGroup
          label="Practice type"
          layout="scroll"
          options={TYPE_OPTIONS}
          value={type}
          onChange={(chosenType) => setType(chosenType === type ? null : chosenType)}
        />
      </View>
      <PagedListBody
        query={search}
        scrollResetKey={`${type} ${search.searchQuery}`}
        emptyState={isFiltered ? NO_MATCHES_STATE : NO_SESSIONS_STATE}
        renderItem={(session) => (
          <EntryCard
            day={session.playedOn}
            {...describeSessionEntry(session)}
            onPress={() => openSession(session)}
          />
        )}
      />
    </TabLayout>
  );
};

export default PracticeScreen;
