import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanFeedback } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { usePlatform } from '../../../context/PlatformContext';
import { addCartLine, type CartAddition } from '../../../domain/cart';
import { findRepeatedLine } from '../../../domain/draftLines';
import { DomainError } from '../../../domain/errors';
import { inputRemoved, linesChanged, memberChanged } from '../../../features/cartSlice';
import { useAppSelector, useAppStore } from '../../../features/store';
import { useLedger } from '../../../hooks/useLedger';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import {
  createCartAddition,
  resolveCartInput,
  type CartResolution,
} from '../../../services/checkout/resolveCartInput';
import type { MemberCard } from '../../../services/members/memberQueries';
import { useScanFeedback } from './useScanFeedback';

export type CartQuestion = CartResolution | { kind: 'price'; addition: CartAddition };

export interface CartAnswers {
  addLine: (addition: CartAddition) => void;
  selectMember: (member: MemberCard) => void;
  skipInput: () => void;
}

interface CartInputQueue {
  feedback: ScanFeedback | null;
  /** The queue waits until this is answered. */
  question: CartQuestion | null;
  answers: CartAnswers;
}

/** Moves queued scans and picks into the cart, in order, while `isEnabled`. */
export function useCartInputQueue(isEnabled: boolean): CartInputQueue {
  const { t } = useTranslation('checkout');
  const { crashReporter } = usePlatform();
  const formatters = useFormatters();
  const ledger = useLedger();
  const settings = useShopSettings();
  const store = useAppStore();
  const input = useAppSelector(state => state.cart.inputQueue[0]);
  const [feedback, setFeedback] = useScanFeedback();
  const [question, setQuestion] = useState<CartQuestion | null>(null);

  function settleInput(result: ScanFeedback | null) {
    setQuestion(null);
    setFeedback(result);
  }

  function refuseInput(error: unknown) {
    if (!(error instanceof DomainError)) crashReporter.recordError(error);
    settleInput({ tone: 'danger', message: getErrorMessage(error, formatters) });
  }

  function askQuestion(nextQuestion: CartQuestion) {
    setQuestion(nextQuestion);
    setFeedback({ tone: 'danger', message: t(`scanner.questions.${nextQuestion.kind}`) });
  }

  function addLine(addition: CartAddition) {
    const { lines } = store.getState().cart.current;
    const { line, isWeighed } = addition;
    const hasPrice =
      line.priceSource !== 'missing' || (!isWeighed && findRepeatedLine(lines, line));
    if (!hasPrice) return askQuestion({ kind: 'price', addition });
    try {
      store.dispatch(linesChanged(addCartLine(lines, addition)));
      settleInput({ tone: 'success', message: t('scanner.added', { name: line.name }) });
    } catch (error) {
      refuseInput(error);
    }
  }

  function selectMember(member: MemberCard) {
    store.dispatch(memberChanged(member.id));
    settleInput({ tone: 'success', message: t('scanner.memberFound', { name: member.name }) });
  }

  const applyResolution = useEffectEvent((inputId: string, resolution: CartResolution) => {
    store.dispatch(inputRemoved(inputId));
    if (resolution.kind === 'products') {
      const [match, otherMatch] = resolution.matches;
      if (match && !otherMatch)
        return addLine(createCartAddition(match, resolution.label, settings));
    }
    if (resolution.kind === 'members') {
      const [member, otherMember] = resolution.members;
      if (member && !otherMember) return selectMember(member);
    }
    askQuestion(resolution);
  });
  const handleFailure = useEffectEvent((inputId: string, error: unknown) => {
    store.dispatch(inputRemoved(inputId));
    refuseInput(error);
  });

  const { scaleLabelLayout } = settings;
  const nextInput = isEnabled && question === null ? input : undefined;
  useEffect(() => {
    if (!nextInput) return;
    let isCurrent = true;
    resolveCartInput(ledger, nextInput, scaleLabelLayout).then(
      resolution => isCurrent && applyResolution(nextInput.id, resolution),
      (error: unknown) => isCurrent && handleFailure(nextInput.id, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [nextInput, ledger, scaleLabelLayout]);

  return {
    feedback,
    question,
    answers: { addLine, selectMember, skipInput: () => settleInput(null) },
  };
}
