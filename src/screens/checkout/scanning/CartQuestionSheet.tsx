import { useTranslation } from 'react-i18next';
import { NumberSheet, RowGroup, Sheet, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { createCartAddition } from '../../../services/checkout/resolveCartInput';
import { BarcodeMatchSheet } from '../../goods/components/BarcodeMatchSheet';
import { MemberRow } from '../../members/components/MemberRow';
import { UnknownCodeSheet } from './UnknownCodeSheet';
import type { CartAnswers, CartQuestion } from './useCartInputQueue';

interface CartQuestionSheetProps {
  question: CartQuestion;
  answers: CartAnswers;
  onScan: (barcode: string) => void;
}

export function CartQuestionSheet({ question, answers, onScan }: CartQuestionSheetProps) {
  const { t } = useTranslation('checkout');
  const { formatUnit } = useFormatters();
  const fields = useFieldSchemas();
  const settings = useShopSettings();
  const { addLine, selectMember, skipInput } = answers;

  switch (question.kind) {
    case 'unknown':
      return (
        <UnknownCodeSheet
          barcode={question.barcode}
          label={question.label}
          onAdd={addLine}
          onScan={onScan}
          onClose={skipInput}
        />
      );
    case 'products':
      return (
        <BarcodeMatchSheet
          matches={question.matches}
          onSelect={match => addLine(createCartAddition(match, question.label, settings))}
          onClose={skipInput}
        />
      );
    case 'members':
      return (
        <Sheet title={t('scanner.questions.members')} onClose={skipInput}>
          <RowGroup>
            {question.members.map(member => (
              <MemberRow key={member.id} member={member} onPress={() => selectMember(member)} />
            ))}
          </RowGroup>
        </Sheet>
      );
    case 'price': {
      const { line, isWeighed } = question.addition;
      return (
        <NumberSheet
          title={line.name}
          subtitle={t('missingPrice.subtitle')}
          label={t('missingPrice.label', { unit: formatUnit(line.unit) })}
          initialText=""
          schema={fields.money}
          submitLabel={t('addToCart')}
          onSubmit={unitPrice =>
            addLine({ line: { ...line, unitPrice, priceSource: 'override' }, isWeighed })
          }
          onClose={skipInput}
        />
      );
    }
  }
}
