export function listReminders(connection) {
  return connection.getAllRows(
    `SELECT item_id AS itemId, notification_id AS notificationId, fire_at AS fireAt, body
     FROM reminders`,
  );
}

/** Skips a reminder whose item was deleted while its notification was being scheduled. */
export async function replaceReminders(connection, reminders) {
  await connection.runStatement("DELETE FROM reminders");
  await connection.runStatementBatch(
    `INSERT INTO reminders (item_id, notification_id, fire_at, body)
     SELECT id, ?, ?, ? FROM items WHERE id = ?`,
    reminders.map(({ itemId, notificationId, fireAt, body }) => [
      notificationId,
      fireAt,
      body,
      itemId,
    ]),
  );
}
