import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { EmptyState } from "@components/feedback/EmptyState";
import { CardGroupItem } from "@components/layout/CardGroup";
import { ScreenFrame, screenStyles } from "@components/layout/ScreenFrame";
import { SignedOutState } from "@components/queries/SignedOutState";
import { ConfirmSheet } from "@components/sheets/ConfirmSheet";
import { AppText } from "@components/typography/AppText";
import { SectionHeading } from "@components/typography/SectionHeading";
import { spacing } from "@constants/theme";
import { useIsOnline } from "@hooks/useIsOnline";
import { useListedWrites } from "@hooks/useQueuedWrites";
import { useSession } from "@hooks/useSession";
import type { QueuedWrite } from "@offline/WriteStorage";

import { WriteRow } from "./components/WriteRow";
import { useWriteActions } from "./hooks/useWriteActions";

function groupWrites(writes: readonly QueuedWrite[], isOnline: boolean) {
  const sections = [
    { key: "failed", title: "Couldn't send", hint: "Still on this phone. Try again, or discard." },
    {
      key: "rejected",
      title: "Not accepted",
      hint: "These changes were refused and won't be sent again.",
    },
    {
      key: "pending",
      title: "Waiting to send",
      hint: isOnline
        ? "Sending now, in this order."
        : "Saved on this phone. They'll go out when you're back online.",
    },
  ];
  return sections
    .map((section) => ({ ...section, data: writes.filter(({ status }) => status === section.key) }))
    .filter(({ data }) => data.length > 0);
}

export function PendingChangesScreen() {
  const sections = groupWrites(useListedWrites(), useIsOnline());
  const { retryWrite, discardWrite } = useWriteActions();
  const [writeIdToDiscard, setWriteIdToDiscard] = useState<number | null>(null);

  return (
    <ScreenFrame title="Pending changes">
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => String(id)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={screenStyles.content}
        ListEmptyComponent={NoChanges}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeading title={section.title} detail={String(section.data.length)} />
            <AppText variant="small" color="muted">
              {section.hint}
            </AppText>
          </View>
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        renderItem={({ item, index, section }) => (
          <CardGroupItem index={index} count={section.data.length}>
            <WriteRow
              write={item}
              onRetry={() => retryWrite(item.id)}
              onDiscard={() => setWriteIdToDiscard(item.id)}
              onDismiss={() => discardWrite(item.id)}
            />
          </CardGroupItem>
        )}
      />
      {writeIdToDiscard !== null && (
        <ConfirmSheet
          isOpen
          isDestructive
          title="Discard this change?"
          message="It will be removed from this phone and won't be sent."
          confirmLabel="Discard"
          cancelLabel="Keep"
          onConfirm={() => discardWrite(writeIdToDiscard)}
          onClose={() => setWriteIdToDiscard(null)}
        />
      )}
    </ScreenFrame>
  );
}

function NoChanges() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  if (!isSignedIn) {
    return (
      <SignedOutState
        icon="cloud-upload-outline"
        title="Sign in to see your changes"
        message="Changes that weren't sent wait on this phone for your next sign-in."
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-check-outline"
      title="Everything is sent"
      message="Changes you make without a signal wait here until you're back online."
      action={{ label: "Done", onPress: navigation.goBack }}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { gap: 2, marginBottom: spacing.md },
  sectionFooter: { height: spacing.lg },
});
