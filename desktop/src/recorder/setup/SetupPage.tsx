import { ArrowLeft, Search } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../auth';
import { Banner } from '../../ui/Banner';
import { Button, LinkButton } from '../../ui/Button';
import { FormPage } from '../../ui/FormPage';
import { SupervisorSignInForm } from '../../ui/SupervisorSignInForm';
import { isComplete } from '../clips/clip';
import type { ClipIndex } from '../clips/ClipIndex';
import type { Settings } from '../settings';
import { claimWorkstation, fetchSetupSession, type SetupSession } from './setupApi';
import { RECORDER_URL, SEARCH_URL } from '../urls';
import { WorkstationForm } from './WorkstationForm';

interface SetupPageProps {
  settings: Settings;
  index: ClipIndex;
}

export function SetupPage({ settings, index }: SetupPageProps): ReactElement {
  const { t } = useTranslation(['recorder', 'common']);
  const [session, setSession] = useState<SetupSession | null>(null);
  const previous = settings.installation.get();
  const waitingCount = index.clips.get().filter((clip) => !isComplete(clip)).length;

  if (!session) {
    const footer = (
      <>
        {previous && (
          <LinkButton variant="plain" icon={ArrowLeft} href={RECORDER_URL}>
            {t('setup.backToRecorder')}
          </LinkButton>
        )}
        <LinkButton variant="plain" icon={Search} href={SEARCH_URL}>
          {t('searchVideos')}
        </LinkButton>
      </>
    );
    return (
      <FormPage title={t('setup.title')} description={t('setup.signInHint')} footer={footer}>
        <SupervisorSignInForm
          onSignedIn={async ({ token }) => setSession(await fetchSetupSession(token))}
        />
      </FormPage>
    );
  }

  const cancel = (): void => {
    void signOut(session.token);
    setSession(null);
  };
  return (
    <FormPage
      title={t('setup.chooseTitle')}
      description={t('setup.chooseHint', { account: session.account.name })}
      footer={
        <Button variant="plain" onClick={cancel}>
          {t('common:cancel')}
        </Button>
      }
    >
      {previous && waitingCount > 0 && (
        <Banner tone="warning">
          {t('setup.waitingClips', { count: waitingCount, name: previous.workstation.name })}
        </Banner>
      )}
      <WorkstationForm
        workstations={session.workstations}
        previousId={previous?.workstation.id}
        onSubmit={async (choice) => {
          settings.installation.set(await claimWorkstation(session, choice));
          settings.pcClockErrorMs.set(session.pcClockErrorMs);
          location.replace(RECORDER_URL);
        }}
      />
    </FormPage>
  );
}
