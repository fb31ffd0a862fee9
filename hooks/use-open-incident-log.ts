import { useNavigation } from '@react-navigation/native';

import type { Incident } from '@/types/incident';

export function useOpenIncidentLog({ serverId, deployment }: Incident): () => void {
  const navigation = useNavigation();
  const params = { serverId, resourceUuid: deployment.appUuid, deploymentUuid: deployment.uuid };
  return () => navigation.navigate('DeploymentLog', params);
}
