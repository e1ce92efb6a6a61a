import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCountdown } from '@/hooks/useCountdown';
import type { Schemas } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { parseMobilePhone } from '@/lib/phone';

type CodeRequest = UseMutationResult<Schemas['CodeDelivery'], Error, string>;

/** Tracks whether a code is on its way to `typedPhone`, and when another may be requested. */
export function useCodeDelivery(request: CodeRequest, typedPhone: string) {
  const [recipient, setRecipient] = useState<string>();
  const { remainingSeconds, startCountdown } = useCountdown();

  function markSent(phone: string, resendAfterSeconds: number): void {
    setRecipient(phone);
    startCountdown(resendAfterSeconds);
  }

  function sendCode(phone: string): void {
    request.mutate(phone, {
      onSuccess: (delivery) => markSent(phone, delivery.resendAfterSeconds),
      onError: (error) => {
        if (!hasErrorCode(error, 'code_resend_too_soon')) return;
        // A phone change is also refused for the current number's code; `phone` then has none.
        if (recipient !== undefined && recipient !== phone) return;
        // The previous code is still valid, so it has to be possible to enter it.
        markSent(phone, error.retryAfterSeconds ?? 0);
        request.reset();
      },
    });
  }

  const currentPhone = parseMobilePhone(typedPhone);
  return {
    sendCode,
    remainingSeconds,
    isSent: recipient !== undefined && recipient === currentPhone,
    isSending: request.isPending,
    error: request.variables === currentPhone ? request.error : null,
  };
}
