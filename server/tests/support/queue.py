"""Runs queued tasks in the test's own process, taking them from the real broker."""

from wickline.worker import celery_app


def take_queued_tasks(queue):
    """Remove the messages of `queue` and return their (name, arguments) in delivery order."""
    tasks = []
    with celery_app.connection_for_read() as connection:
        while message := connection.default_channel.basic_get(queue.value, no_ack=True):
            arguments, _, _ = message.decode()
            tasks.append((message.headers["task"], arguments))
    return tasks


def run_queued_tasks(*queues):
    """Run tasks until `queues` are empty, including tasks that those tasks enqueue."""
    while tasks := [task for queue in queues for task in take_queued_tasks(queue)]:
        for name, arguments in tasks:
            celery_app.tasks[name](*arguments)
