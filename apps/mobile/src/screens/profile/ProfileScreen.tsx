/** The Profile tab: what fills in the pre-arrival form, this device's settings, and the account's actions. */
import { useTranslation } from 'react-i18next';
import { AsOfNotice, MissingData } from '../../components/FetchStatus';
import { Screen } from '../../components/Screen';
import { Card, Divider } from '../../components/ui/Card';
import { TabHeader } from '../../components/ui/Header';
import { CardColumns, ScrollBody } from '../../components/ui/ScrollBody';
import { useProfile } from '../../hooks/useProfile';
import { AboutRow } from './AboutRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DeviceSettings } from './DeviceSettings';
import { EmailConfirmation } from './EmailConfirmation';
import { IdentityCard } from './IdentityCard';
import { OfflineDiagramsRow } from './OfflineDiagramsRow';
import { AircraftList, LoyaltyProgramList } from './ProfileLists';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();

  const profileCards = profile.data ? (
    <>
      <IdentityCard profile={profile.data} />
      {!profile.data.emailVerified && <EmailConfirmation email={profile.data.email} />}
      <AircraftList aircraft={profile.data.aircraft} />
      <LoyaltyProgramList programs={profile.data.loyaltyPrograms} />
      <AsOfNotice state={profile} />
    </>
  ) : (
    <MissingData state={profile} cardCount={3} lineCount={3} />
  );

  // These work without the profile, so that a user can always sign out.
  const deviceCards = (
    <>
      <DeviceSettings />
      <Card>
        <OfflineDiagramsRow />
        <Divider />
        <AboutRow />
        <Divider />
        <SignOutRow />
        <Divider />
        <DeleteAccountRow />
      </Card>
    </>
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Profile')} />}>
      <ScrollBody onRefresh={profile.refetch}>
        <CardColumns first={profileCards} second={deviceCards} />
      </ScrollBody>
    </Screen>
  );
}
