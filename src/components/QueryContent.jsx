import { View } from 'react-native';
import PropTypes from 'prop-types';
import { commonStyles } from '../styles/common.styles';
import { styles } from '../styles/surface.styles';
import StatusMessage from './StatusMessage';

export const hasQueryData = ({ data, error }) =>
  error === null && data !== undefined && data !== null;

/** Renders `children(data)` for a live query, or its loading, failed or not-found state. */
const QueryContent = ({ query, children }) => {
  if (hasQueryData(query)) return children(query.data);
  if (query.error !== null) {
    return (
      <StatusMessage
        title="Couldn’t load this"
        message="Nothing in your journal has changed."
        actionLabel="Retry"
        onAction={query.retry}
      />
    );
  }
  if (query.data === null) return <StatusMessage title="This is no longer in your journal" />;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={commonStyles.looseStack}>
      <View style={styles.skeletonBlock} />
      <View style={styles.skeletonBlock} />
    </View>
  );
};

QueryContent.propTypes = {
  query: PropTypes.shape({
    data: PropTypes.any,
    error: PropTypes.object,
    retry: PropTypes.func.isRequired,
  }).isRequired,
  children: PropTypes.func,
};

export default QueryContent;
