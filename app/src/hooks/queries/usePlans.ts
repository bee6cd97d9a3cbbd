import { planRoutes, type Plan, type PlanInput, type PlanTask } from '@ankpath/core/contract/plans';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { showErrorNotice } from '../../services/notices';
import { queryClient } from '../../services/queryClient';
import { statKeys } from './useStats';

type TaskChange = Pick<PlanTask, 'id' | 'done'>;

const planKeys = { list: ['plans'] as const, taskChange: ['planTaskChange'] as const };

/** Plans are a part of the study rating, so both are refetched. */
function invalidatePlans(): void {
  void queryClient.invalidateQueries({ queryKey: planKeys.list });
  void queryClient.invalidateQueries({ queryKey: statKeys.all });
}

function updateCachedPlans(updatePlans: (plans: Plan[]) => Plan[]): void {
  queryClient.setQueryData<Plan[]>(planKeys.list, plans => plans && updatePlans(plans));
}

function updateCachedTask({ id, done }: TaskChange): void {
  const updateTask = (task: PlanTask): PlanTask => (task.id === id ? { ...task, done } : task);
  updateCachedPlans(plans => plans.map(plan => ({ ...plan, tasks: plan.tasks.map(updateTask) })));
}

export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery({
    queryKey: planKeys.list,
    queryFn: async ({ signal }) => (await api.call(planRoutes.listPlans, { signal })).items,
  });
}

export function useCreatePlan(): UseMutationResult<Plan, Error, PlanInput> {
  return useMutation({
    mutationFn: input => api.call(planRoutes.createPlan, { input }),
    onSuccess(newPlan) {
      updateCachedPlans(plans => [...plans.filter(plan => plan.kind !== newPlan.kind), newPlan]);
      invalidatePlans();
    },
  });
}

export function useEndPlan(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: id => api.call(planRoutes.endPlan, { params: { id } }),
    onSuccess(_reply, planId) {
      updateCachedPlans(plans => plans.filter(plan => plan.id !== planId));
      invalidatePlans();
    },
  });
}

/** Shows the change at once, and reverts it with a notice if it is not saved. */
export function useUpdateTask(): UseMutationResult<unknown, Error, TaskChange> {
  return useMutation({
    mutationKey: planKeys.taskChange,
    // One scope sends changes one at a time, so a quick tick and untick cannot be reordered.
    scope: { id: 'planTasks' },
    mutationFn: ({ id, done }) =>
      api.call(planRoutes.updateTask, { params: { id }, input: { done } }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: planKeys.list });
      updateCachedTask(change);
    },
    onError(error, { id, done }) {
      updateCachedTask({ id, done: !done });
      showErrorNotice(error);
    },
    onSettled() {
      // A refetch before the last queued change would briefly undo the later ones on screen.
      if (queryClient.isMutating({ mutationKey: planKeys.taskChange }) === 1) {
        invalidatePlans();
      }
    },
  });
}
