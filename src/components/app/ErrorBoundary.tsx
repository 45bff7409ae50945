import { Component, type PropsWithChildren } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@components/feedback/EmptyState";
import { spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

type ErrorBoundaryProps = PropsWithChildren<{
  onError: (error: unknown) => void;
  /** Runs before the children are mounted again. Must not reject. */
  onRecover: () => Promise<void>;
}>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  recover = async () => {
    await this.props.onRecover();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? <CrashScreen onRestart={this.recover} /> : this.props.children;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="accent"
        title="Tillfinch hit a problem"
        message="Everything you saved is safe, including changes that are still waiting to be sent."
        action={{ label: "Start again", onPress: onRestart }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.lg },
}));
