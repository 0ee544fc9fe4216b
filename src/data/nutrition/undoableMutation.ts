import { useMutation } from '@tanstack/react-query';
import type { Revert } from '@src/services/nutrition/editRecords';
import { useServiceContext } from '../context';

type OnSaved = (undo: () => void) => void;

/**
 * Returns a function that runs `edit` and passes an undo callback to `onSaved`. `onSaved` also runs
 * after a retry, and after the calling component has unmounted.
 */
export const useUndoableMutation = <Input>(edit: (input: Input) => Promise<Revert>) => {
    const { change } = useServiceContext();
    const undoMutation = useMutation({ mutationFn: (revert: Revert) => change(revert) });
    const editMutation = useMutation({
        mutationFn: (variables: { input: Input; onSaved?: OnSaved }) => edit(variables.input),
        onSuccess: (revert, { onSaved }) => onSaved?.(() => undoMutation.mutate(revert)),
    });
    return (input: Input, onSaved?: OnSaved): void => editMutation.mutate({ input, onSaved });
};
