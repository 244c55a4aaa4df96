import {UserError} from '../../Helpers/userError';

export class MigrationFailure extends UserError {
  constructor(cause: unknown) {
    super(
      "Nuthatch couldn't update your vault for this version. Your posts are safe, exactly as they were before the update. Try again, or install the next update.",
      {cause},
    );
  }
}

export class NewerDatabaseError extends UserError {
  constructor() {
    super(
      'This vault was last opened by a newer version of Nuthatch. Update the app to open it. Nothing was changed.',
    );
  }
}
