import {
  type RelationshipChange,
  useChangeRelationshipMutation,
} from '../store/socialApi';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

/** Follows, approves, blocks or otherwise changes the user's relationship with `handle`. */
export function useRelationshipChange(
  handle: string,
): AsyncAction<[RelationshipChange]> {
  const [changeRelationship] = useChangeRelationshipMutation();
  return useAsyncAction((change: RelationshipChange) =>
    changeRelationship({ handle, change }).unwrap(),
  );
}
