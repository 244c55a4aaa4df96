import {faWrench} from '@fortawesome/free-solid-svg-icons/faWrench';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {repairVault} from '../../../lib/Services/Repair/repairVault';
import {useOperation} from '../../../lib/Stores/useOperation';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {RepairSummary} from '../../../types/snapshot';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {Screen} from '../../Common/Screen';
import {StatusHeading} from '../../Common/StatusHeading';
import {useLeaveGuard} from '../../Common/useLeaveGuard';
import {RepairResult} from './RepairResult';
import {RepairSteps} from './RepairSteps';

export const RepairScreen = (): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const {searchVault} = useVaultFilters();
  const {state, start} = useOperation<number, RepairSummary>(
    "Couldn't finish the repair. Nothing was lost. Try again.",
  );
  const startRepair = (): void => {
    start(({onProgress}) => repairVault(vault, {onProgress}));
  };
  useLeaveGuard(state.status === 'running');

  const renderFooter = (): ReactElement => {
    switch (state.status) {
      case 'idle':
        return <Button label="Start repair" onPress={startRepair} />;
      case 'running':
        return (
          <ProgressPanel
            title="Scanning your vault"
            fraction={state.progress}
            detail="Keep Nuthatch open until it finishes."
          />
        );
      case 'failed':
        return (
          <>
            <Banner tint="danger" message={state.message} />
            <Button label="Try again" onPress={startRepair} />
          </>
        );
      case 'succeeded':
        return (
          <>
            {state.result.missingCount > 0 ? (
              <Button
                label="See missing media"
                onPress={() => navigation.navigate('MissingMedia')}
              />
            ) : (
              <Button label="Go to Vault" onPress={() => searchVault('')} />
            )}
            <Button label="Scan again" variant="quiet" onPress={startRepair} />
          </>
        );
    }
  };

  return (
    <Screen title="Repair My Vault" footer={renderFooter()}>
      {state.status === 'succeeded' ? (
        <RepairResult summary={state.result} />
      ) : (
        <>
          <StatusHeading
            icon={faWrench}
            title="Find what went missing"
            message="Run a repair after changing phones, or when a post or its media has disappeared."
          />
          <RepairSteps />
        </>
      )}
    </Screen>
  );
};
