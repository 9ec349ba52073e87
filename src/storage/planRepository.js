import { SCHOOL_FIELDS } from '../lib/schools';
import { createRepository } from './repository';

const repository = createRepository({
    table: 'plans',
    fields: ['id', ...SCHOOL_FIELDS, 'date', 'startTime', 'note', 'collegeId', 'createdAt'],
    order: 'date, start_time NULLS LAST, created_at, id',
});

/** Returns the notification ids of each plan, keyed by plan id. */
async function getNotificationIds(connection) {
    const rows = await connection.getAllAsync('SELECT id, notification_ids AS ids FROM plans');
    return Object.fromEntries(rows.map(row => [row.id, JSON.parse(row.ids)]));
}

async function setNotificationIds(connection, planId, notificationIds) {
    const sql = 'UPDATE plans SET notification_ids = ? WHERE id = ?';
    await connection.runAsync(sql, [JSON.stringify(notificationIds), planId]);
}

export const planRepository = { ...repository, getNotificationIds, setNotificationIds };
