import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useModerationQueueCount } from "@api/queries/moderation";
import { Button } from "@components/buttons/Button";
import { SegmentedControl } from "@components/buttons/SegmentedControl";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { spacing } from "@constants/theme";
import { useSession } from "@hooks/useSession";
import type { RootScreenProps } from "@navigation/routes";
import { joinDetails } from "@utils/text";

import { LogSegment } from "./components/LogSegment";
import { QueueSegment } from "./components/QueueSegment";
import { OffersSegment } from "./offers/OffersSegment";

type Segment = "queue" | "offers" | "log";

export function ModerationScreen({ navigation }: RootScreenProps<"Moderation">) {
  const { isModerator } = useSession();
  const queueCount = useModerationQueueCount();
  const [segment, setSegment] = useState<Segment>("queue");

  if (!isModerator) {
    return (
      <ScreenFrame title="Moderation" isScrollable>
        <EmptyState
          icon="shield-lock-outline"
          title="For moderators only"
          message="Sign in with a moderator's account to see the queue."
          action={{
            label: "Go to Profile",
            onPress: () => navigation.popTo("Tabs", { screen: "Profile" }),
          }}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title="Moderation"
      bottomBar={
        segment === "offers" && (
          <Button
            label="New offer"
            icon="plus"
            onPress={() => navigation.navigate("OfferEditor")}
          />
        )
      }
    >
      <View style={styles.segments}>
        <SegmentedControl<Segment>
          label="Moderation sections"
          options={[
            { value: "queue", label: joinDetails("Queue", !!queueCount && String(queueCount)) },
            { value: "offers", label: "Offers" },
            { value: "log", label: "Log" },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === "queue" && <QueueSegment onOpenLog={() => setSegment("log")} />}
      {segment === "offers" && <OffersSegment />}
      {segment === "log" && <LogSegment onOpenQueue={() => setSegment("queue")} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
