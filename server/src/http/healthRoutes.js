import { ApiError } from '../apiError.js';

export async function registerHealthRoutes(app, { repositories }) {
  app.get('/health', async (request) => {
    try {
      await repositories.checkConnection();
    } catch (error) {
      request.log.error({ err: error }, 'health check failed');
      throw new ApiError('database_unavailable');
    }
    return { status: 'ok' };
  });
}
