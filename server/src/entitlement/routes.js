import { z } from 'zod';

import { serializeEntitlement } from '../account/serializers.js';
import { textField } from '../http/fields.js';

const syncBody = z.object({ receipt: textField.min(1) });

export async function registerEntitlementRoutes(app, { entitlementService, clock }) {
  app.get('/entitlement', async (request) =>
    serializeEntitlement(request.caller.entitlement, clock.getNow()),
  );

  app.post('/entitlement/sync', { schema: { body: syncBody } }, async (request) =>
    entitlementService.syncReceipt(request.caller.user.id, request.body.receipt),
  );
}
