import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { settle } from '../../../dev/testing/renderSignedIn';
import { renderWithSync } from '../../../dev/testing/renderWithSync';
import { createHeatPumpFields, PROJECT_FIELDS } from '../../../dev/testing/sampleFields';
import { useAuditEntries, useFullRecord, useRecord, useRecords } from '..';
import { AuditLog } from '../audit/AuditLog';

interface ProbeProps {
  id: string;
  onRender?(): void;
}

function ClientName({ id, onRender }: ProbeProps) {
  onRender?.();
  return <Text>{useRecord('project', id)?.clientName ?? 'deleted'}</Text>;
}

function OperationCount({ id, onRender }: ProbeProps) {
  onRender?.();
  return <Text>{useRecords('operation', { projectId: id }).length} operations</Text>;
}

function FailedCriterionCount({ id }: ProbeProps) {
  const { record } = useFullRecord('operation', id);
  return <Text>{record?.eligibility.filter(({ pass }) => !pass).length} failed</Text>;
}

function LatestAuditValue({ id }: ProbeProps) {
  return <Text>{useAuditEntries({ projectId: id }).entries[0]?.newValue}</Text>;
}

function createServer() {
  const server = new InMemoryServer();
  return { server, id: server.createRecord('project', PROJECT_FIELDS) };
}

describe('record hooks', () => {
  it('show a pending edit', async () => {
    const { server, id } = createServer();
    const { engine } = await renderWithSync(<ClientName id={id} />, { server, isOnline: false });

    await settle(() =>
      engine.submitMutations([
        { action: 'update', entity: 'project', id, fields: { clientName: 'Durand' } },
      ]),
    );

    expect(await screen.findByText('Durand')).toBeOnTheScreen();
  });

  it('follow a colleague’s deletion', async () => {
    const { server, id } = createServer();
    await renderWithSync(<ClientName id={id} />, { server });

    await settle(() => server.deleteRecord('project', id));

    expect(await screen.findByText('deleted')).toBeOnTheScreen();
  });

  it('render nothing again for an edit to another project', async () => {
    const { server, id } = createServer();
    const otherId = server.createRecord('project', PROJECT_FIELDS);
    const onRender = jest.fn();
    await renderWithSync(
      <>
        <ClientName id={id} onRender={onRender} />
        <OperationCount id={id} onRender={onRender} />
        <OperationCount id={otherId} />
      </>,
      { server },
    );
    onRender.mockClear();

    await settle(() => {
      server.updateRecord('project', otherId, { clientName: 'Durand' });
      server.createRecord('operation', createHeatPumpFields(otherId));
    });

    expect(await screen.findByText('1 operations')).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalled();
  });

  it('read the detail fields again after a change', async () => {
    const { server, id: projectId } = createServer();
    const id = server.createRecord('operation', createHeatPumpFields(projectId));
    await renderWithSync(<FailedCriterionCount id={id} />, { server });
    await screen.findByText('0 failed');

    await settle(() => server.updateRecord('operation', id, { completedAt: null }));

    expect(await screen.findByText('1 failed')).toBeOnTheScreen();
  });

  it('add an audit entry that arrives during their first read', async () => {
    const { server, id } = createServer();
    jest.spyOn(AuditLog.prototype, 'readPage').mockReturnValueOnce(new Promise(() => undefined));
    await renderWithSync(<LatestAuditValue id={id} />, { server });

    await settle(() => server.updateRecord('project', id, { clientName: 'Durand' }));

    expect(await screen.findByText('"Durand"')).toBeOnTheScreen();
  });

  it('add an audit entry as it arrives', async () => {
    const { server, id } = createServer();
    await renderWithSync(<LatestAuditValue id={id} />, { server });

    await settle(() => server.updateRecord('project', id, { clientName: 'Durand' }));

    expect(await screen.findByText('"Durand"')).toBeOnTheScreen();
  });
});
