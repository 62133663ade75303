import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { OfferFields } from '@/components/finance/OfferFields';
import { OfferPanels } from '@/components/finance/OfferPanels';
import { ResultCard } from '@/components/finance/ResultCard';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import {
  EMPTY_OFFER,
  getDefaultOfferLabel,
  LOAN_COMPARISON_FORM,
  MAX_OFFER_COUNT,
  MIN_OFFER_COUNT,
  type OfferValues,
} from '@/domain/finance/forms/loan-comparison-form';
import { useFinanceForm } from '@/hooks/finance/useFinanceForm';

export function LoanComparisonScreen() {
  const form = useFinanceForm(LOAN_COMPARISON_FORM);
  const { value: offers, onChange: setOffers } = form.bindField('offers');

  function changeOffer(changedIndex: number, changes: Partial<OfferValues>) {
    setOffers(
      offers.map((offer, index) => (index === changedIndex ? { ...offer, ...changes } : offer)),
    );
  }

  function removeOffer(removedIndex: number) {
    setOffers(offers.filter((_, index) => index !== removedIndex));
  }

  const fields = (
    <>
      {offers.map((offer, index) => (
        <OfferFields
          key={index}
          name={getDefaultOfferLabel(index)}
          values={offer}
          firstOffer={offers[0] ?? offer}
          errors={form.errors[index] ?? {}}
          onChange={(changes) => changeOffer(index, changes)}
          onRemove={offers.length > MIN_OFFER_COUNT ? () => removeOffer(index) : undefined}
        />
      ))}
      {offers.length < MAX_OFFER_COUNT && (
        <Button
          variant="text"
          icon="add"
          label="Add another offer"
          onPress={() => setOffers([...offers, EMPTY_OFFER])}
        />
      )}
    </>
  );

  return (
    <FinanceScreen
      form={form}
      fields={fields}
      placeholder="The offers will show here side by side."
    >
      <ResultCard form={form}>
        {form.outcome && <OfferPanels comparison={form.outcome.result} />}
      </ResultCard>
      <Footnote>
        The cheapest offer has the lowest interest plus fee. Total cost is all payments plus the
        fee.
      </Footnote>
    </FinanceScreen>
  );
}
