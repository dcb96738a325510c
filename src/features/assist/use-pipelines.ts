import type { UseQueryResult } from '@tanstack/react-query';
import { fetchPipelines, type Pipeline } from '../../hub/assist';
import { useRuntime } from '../../runtime/context';
import { useConnection, useSelector } from '../../runtime/hooks';
import { useHubQuery } from '../controls';

export interface PipelineSelection {
  query: UseQueryResult<Pipeline[]>;
  /** The user's choice while the hub still has it, else the hub's preferred pipeline. */
  pipeline: Pipeline | undefined;
  selectPipeline(pipelineId: string): void;
}

export function usePipelines(): PipelineSelection {
  const { pipelineChoices } = useRuntime().assist;
  const { serverId } = useConnection();
  const query = useHubQuery(['pipelines'], fetchPipelines);
  const chosenId = useSelector(pipelineChoices, () => pipelineChoices.getById(serverId)?.pipelineId);
  const pipelines = query.data ?? [];
  return {
    query,
    pipeline:
      pipelines.find(({ id }) => id === chosenId) ?? pipelines.find(({ isPreferred }) => isPreferred) ?? pipelines[0],
    selectPipeline: (pipelineId) => pipelineChoices.put({ id: serverId, serverId, pipelineId }),
  };
}
