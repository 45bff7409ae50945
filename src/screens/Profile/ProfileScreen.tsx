import { useProfile } from "@api/queries/account";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { QueryErrorState } from "@components/queries/QueryErrorState";
import { useSession } from "@hooks/useSession";

import { AccountActions } from "./components/AccountActions";
import { ActivityRows } from "./components/ActivityRows";
import { ExpertProgress } from "./components/ExpertProgress";
import { ProfileHeading } from "./components/ProfileHeading";
import { ProfileSkeleton } from "./components/ProfileSkeleton";
import { SettingsRows } from "./components/SettingsRows";
import { SignInCard } from "./components/SignInCard";

export function ProfileScreen() {
  const { isSignedIn } = useSession();
  return (
    <ScreenFrame title="Profile" isScrollable>
      {isSignedIn ? <MemberSummary /> : <SignInCard />}
      <ActivityRows />
      <SettingsRows />
      {isSignedIn && <AccountActions />}
    </ScreenFrame>
  );
}

function MemberSummary() {
  const { query, profile, isNamePending } = useProfile();
  if (!profile)
    return query.isError ? <QueryErrorState query={query} isCompact /> : <ProfileSkeleton />;
  return (
    <>
      <ProfileHeading profile={profile} isNamePending={isNamePending} />
      <ExpertProgress profile={profile} />
    </>
  );
}
