import {useImports} from '../../api/imports';
import {Heading} from '../../components/Heading';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {CompanionCard} from './CompanionCard';
import {FilesCard} from './FilesCard';
import {ImportRow} from './ImportRow';
import {SportsWatchCard} from './SportsWatchCard';

export function ConnectionsScreen() {
  return (
    <Screen title="Connections" fixed>
      <PagedList
        list={useImports()}
        renderRow={arrival => <ImportRow arrival={arrival} />}
        header={
          <>
            <CompanionCard />
            <SportsWatchCard />
            <FilesCard />
            <Heading title="What arrived" />
          </>
        }
        empty={{
          icon: 'file-import',
          title: 'No imports yet',
          message:
            'Link your sports watch or choose a file. Each one is listed here with how it ended.',
        }}
      />
    </Screen>
  );
}
