import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import EntryCard from '../../components/EntryCard';
import FirstSteps from '../../components/Home/FirstSteps';
import HomeGoals from '../../components/Home/HomeGoals';
import ResumeCard from '../../components/Home/ResumeCard';
import WeekPanel from '../../components/Home/WeekPanel';
import IconAction from '../../components/IconAction';
import ScrollBody from '../../components/Layout/ScrollBody';
import TabLayout from '../../components/Layout/TabLayout';
import ProCard from '../../components/Pro/ProCard';
import QueryContent from '../../components/QueryContent';
import SectionTitle from '../../components/SectionTitle';
import { ROUTES } from '../../constants/routes.constants';
import useHome from '../../hooks/Home/useHome';
import useSettings from '../../hooks/useSettings';
import { commonStyles } from '../../styles/common.styles';

const HomeScreen = () => {
  const { navigate } = useNavigation();
  const { query, openEntry, removeEntry } = useHome();
  const { proUnlocked, proSource } = useSettings();

  return (
    <TabLayout
      title="Strikebook"
      action={
        <IconAction icon="cog-outline" label="Settings" onPress={() => navigate(ROUTES.SETTINGS)} />
      }
    >
      <ScrollBody>
        <QueryContent query={query}>
          {({ week, unfinishedEntries, goals, recentEntries }) => (
            <>
              <WeekPanel week={week} />
              {unfinishedEntries.map((entry, index) => (
                <ResumeCard
                  key={entry.key}
                  entry={entry}
                  isPrimary={index === 0}
                  onResume={() => openEntry(entry)}
                  onDiscard={() => removeEntry(entry)}
                />
              ))}
              <View style={commonStyles.equalRow}>
                <ActionButton
                  label="New session"
                  icon="golf-tee"
                  variant={unfinishedEntries.length === 0 ? 'primary' : 'secondary'}
                  style={commonStyles.fill}
                  onPress={() => navigate(ROUTES.NEW_SESSION)}
                />
                <ActionButton
                  label="New round"
                  icon="flag-variant"
                  style={commonStyles.fill}
                  onPress={() => navigate(ROUTES.ROUND_SETUP)}
                />
              </View>
              {recentEntries.length === 0 && <FirstSteps onOpenRoute={navigate} />}

              <HomeGoals
                goals={goals}
                onSeeAll={() => navigate(ROUTES.GOALS)}
                onOpenGoal={(goalId) => navigate(ROUTES.GOAL_FORM, { goalId })}
              />

              {recentEntries.length > 0 && <SectionTitle title="Recent" />}
              {recentEntries.map((entry) => (
                <EntryCard
                  key={entry.key}
                  day={entry.record.playedOn}
                  title={entry.title}
                  subtitle={entry.subtitle}
                  onPress={() => openEntry(entry)}
                />
              ))}
              <ProCard proUnlocked={proUnlocked} proSource={proSource} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </TabLayout>
  );
};

export default HomeScreen;
