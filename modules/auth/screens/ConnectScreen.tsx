import { CommonActions } from '@react-navigation/native';
import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiError } from '@/common/api/ApiError';
import { Icon } from '@/common/components/content/Icon';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showErrorToast } from '@/common/feedback/toastStore';
import { FormFooter } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { formatServerAddress, parseServerAddress } from '@/common/server/serverAddress';
import { fetchServer, isAppOutdated } from '@/common/server/serverInfo';
import { useServerStore, type Server } from '@/common/server/serverStore';
import { selectServer } from '@/common/session/sessionActions';
import { useIsSignedIn } from '@/common/session/useSession';
import { AuthLayout } from '../components/AuthLayout';
import { UpdateAction } from './UpdateRequiredScreen';

const addressSchema = z.object({
  address: requireText(500)
    .transform(parseServerAddress)
    .pipe(
      z.string('invalid_address').refine((url) => __DEV__ || url.startsWith('https://'), 'https_required'),
    ),
});

function rejectAddress(): never {
  const fields = [{ field: 'address', reason: 'school_not_found' }];
  throw new ApiError('invalid_input', 'address did not answer as a Cognate server', 400, { fields });
}

function AddressForm({ address, onFound }: { address: string; onFound(server: Server): void }): ReactElement {
  const { t } = useTranslation(['branding', 'common']);
  const hasServer = useServerStore(({ url }) => url !== null);
  const form = useAppForm({
    schema: addressSchema,
    defaultValues: { address },
    onSubmit: async (values) => onFound(await fetchServer(values.address).catch(rejectAddress)),
  });
  return (
    <AuthLayout title={t('connect.title')} subtitle={t('connect.subtitle')} server={null}>
      <TextField
        control={form.control}
        name="address"
        label={t('connect.address')}
        hint={t('connect.hint')}
        kind="url"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        leading={<Icon name="globe-outline" />}
      />
      <FormFooter form={form} submitLabel={t('connect.submit')} />
      {hasServer && <Button variant="text" label={t('common:cancel')} onPress={goBack} />}
    </AuthLayout>
  );
}

interface ConfirmationProps {
  server: Server;
  onBack(): void;
}

function ServerConfirmation({ server, onBack }: ConfirmationProps): ReactElement {
  const { t } = useTranslation('branding');
  const isSignedIn = useIsSignedIn();
  const currentName = useServerStore(({ info }) => info?.name);
  const navigation = useNavigation();
  const isOutdated = isAppOutdated(server.info);

  function confirmServer(): void {
    // The screens below this one can hold the previous server's invitation token or a typed password.
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, routes: state.routes.slice(-1), index: 0 }),
    );
    selectServer(server).catch(showErrorToast);
  }

  return (
    <AuthLayout
      title={t(isOutdated ? 'update.title' : 'connect.confirmTitle')}
      subtitle={
        isOutdated
          ? t('update.message')
          : t('connect.confirmMessage', { address: formatServerAddress(server.url) })
      }
      server={server}
    >
      {isOutdated ? (
        <UpdateAction info={server.info} />
      ) : (
        <>
          {isSignedIn && <Notice tone="warning" message={t('connect.signsOut', { name: currentName })} />}
          <Button label={t('connect.confirm')} onPress={confirmServer} />
        </>
      )}
      <Button variant="text" label={t('connect.otherAddress')} onPress={onBack} />
    </AuthLayout>
  );
}

/** A build with a compiled address cannot follow a link to another server. */
function OtherSchoolMessage(): ReactElement {
  const { t } = useTranslation(['branding', 'common']);
  return (
    <AuthLayout title={t('connect.otherSchoolTitle')} subtitle={t('connect.otherSchoolMessage')}>
      <Button label={t('common:close')} onPress={goBack} />
    </AuthLayout>
  );
}

/** Chooses the school's server. A link only fills in the address: the user confirms the school that it leads to. */
export function ConnectScreen(): ReactElement {
  const { server: linkAddress = '', invitationToken } = useLocalSearchParams<{
    server?: string;
    invitationToken?: string;
  }>();
  const { isFixed, url: currentUrl, info } = useServerStore();
  const isSignedIn = useIsSignedIn();
  const [candidate, setCandidate] = useState<Server>();
  const linkUrl = parseServerAddress(linkAddress);
  const isLinkedServer = linkUrl !== null && linkUrl === parseServerAddress(currentUrl ?? '');

  if (isFixed && linkAddress && !isLinkedServer) return <OtherSchoolMessage />;
  if (isFixed || isLinkedServer || candidate?.url === currentUrl) {
    if (isAppOutdated(info)) return <Redirect href="/update" />;
    // The token goes only to the server that the link names.
    if (isLinkedServer && invitationToken)
      return <Redirect href={{ pathname: '/invitation', params: { token: invitationToken } }} />;
    return <Redirect href={isSignedIn ? '/' : '/sign-in'} />;
  }
  if (candidate) return <ServerConfirmation server={candidate} onBack={() => setCandidate(undefined)} />;
  return <AddressForm key={linkAddress} address={formatServerAddress(linkAddress)} onFound={setCandidate} />;
}
