import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Contact} from '../../domain/contacts';
import {signInApi} from '../../services/api/signInApi';
import {useSessionStore} from '../../store/sessionStore';
import {showToast} from '../../utils/toast';

export function useSignIn() {
  const {t} = useTranslation('auth');
  const [sentTo, setSentTo] = useState<Contact | null>(null);
  // The code works once, so a retry after it was accepted reuses its answer.
  const accepted =
    useRef<Awaited<ReturnType<typeof signInApi.verifyCode>>>(null);

  const verifying = useMutation({
    async mutationFn({contact, code}: {contact: Contact; code: string}) {
      accepted.current ??= await signInApi.verifyCode(contact, code);
      const {token, invitation = null} = accepted.current;
      useSessionStore.setState({invitation});
      await signInApi.signIn(token);
      if (invitation && invitation.outcome !== 'expired') {
        showToast({text: t(`invitation.${invitation.outcome}`, invitation)});
      }
    },
  });

  const sending = useMutation({
    async mutationFn(contact: Contact) {
      await signInApi.requestCode(contact);
      if (sentTo) showToast({text: t('resent')});
      accepted.current = null;
      verifying.reset();
      setSentTo(contact);
    },
  });

  return {sentTo, sending, verifying, startOver: () => setSentTo(null)};
}

export type SignIn = ReturnType<typeof useSignIn>;
