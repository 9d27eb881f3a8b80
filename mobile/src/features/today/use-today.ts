import { useChild, useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';

/** The selected child's day. What was saved on an earlier date does not count. */
export function useToday() {
  const { today } = useFamily();
  const child = useChild();
  const resource = useResource(child.archived ? null : resources.today(child.id));
  return { resource, day: resource.data?.date === today ? resource.data : undefined };
}
