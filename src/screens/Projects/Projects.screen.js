import {useQuery} from '@tanstack/react-query';
import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, Screen, StatusView} from '../../components/common';
import ProjectRow from '../../components/feature/recorder/ProjectRow';
import {suggestProjectName} from '../../domain/recorder/project';
import useDialogs from '../../hooks/useDialogs';
import {
  createProject,
  listProjects,
  openProject,
} from '../../stores/slices/recorder/projectThunks';
import {selectProject} from '../../stores/slices/recorder/selectors';
import styles from './Projects.style';

const ProjectsScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const {promptName} = useDialogs();
  const openProjectId = useSelector(state => selectProject(state).id);
  const {
    data: summaries = [],
    error,
    refetch,
  } = useQuery({
    queryKey: ['projects'],
    queryFn: () => dispatch(listProjects()),
    gcTime: 0,
  });

  const switchProject = async action => {
    if ((await dispatch(action)) && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const promptNewProject = async () => {
    const name = await promptName({
      title: 'New project',
      initialName: suggestProjectName(summaries.map(summary => summary.name)),
      confirmTitle: 'Create',
    });
    if (name) {
      await switchProject(createProject(name));
    }
  };

  return (
    <Screen
      title="Projects"
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon="plus"
          title="New project"
          onPress={promptNewProject}
        />
      }>
      <FlatList
        data={summaries}
        contentContainerStyle={styles.list}
        renderItem={({item: summary}) => (
          <ProjectRow
            summary={summary}
            isOpen={summary.id === openProjectId}
            onPress={() => switchProject(openProject(summary.id))}
            onChanged={refetch}
          />
        )}
        ListEmptyComponent={
          error ? (
            <StatusView
              icon="alert-circle-outline"
              title="Your projects could not be listed"
              message={error.message}
              actionTitle="Try again"
              onAction={() => refetch()}
            />
          ) : (
            <StatusView isLoading title="Loading projects" />
          )
        }
      />
    </Screen>
  );
};

export default ProjectsScreen;
