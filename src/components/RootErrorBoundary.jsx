import { Component } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { styles } from '../styles/layout.styles';
import StatusMessage from './StatusMessage';

class RootErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.centered}>
        <StatusMessage
          title="Something went wrong"
          message="Everything you saved is still in your journal."
          actionLabel="Back to Home"
          onAction={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

RootErrorBoundary.propTypes = { children: PropTypes.node.isRequired };

export default RootErrorBoundary;
