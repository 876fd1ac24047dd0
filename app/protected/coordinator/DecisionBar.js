import { ActionBar, Button, SubmitButton } from '../../../components/ui/index.js';

/** The two outcomes of a review. `onApprove` starts `mutation`, and `refusalProps` go to the other button. */
export function DecisionBar({ approveLabel, onApprove, mutation, refusalProps }) {
  return (
    <ActionBar error={mutation.error}>
      <Button isDisabled={mutation.isPending} requiresNetwork fills {...refusalProps} />
      <SubmitButton label={approveLabel} mutation={mutation} onPress={onApprove} />
    </ActionBar>
  );
}
