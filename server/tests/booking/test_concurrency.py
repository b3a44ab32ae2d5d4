from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from multiprocessing import get_context

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tests.support.booking import BookingPage

PROCESS_COUNT = 5
REQUESTS_PER_PROCESS = 10
TIMEOUT_SECONDS = 120


def post_submissions(app, path, submissions, barrier, status_codes):
    """Serve `submissions` from a forked process, one thread each, once every thread is ready."""
    db.engine.dispose(close=False)

    def post_submission(submission):
        barrier.wait(TIMEOUT_SECONDS)
        status_codes.put(app.test_client().post(path, json=submission).status_code)

    with ThreadPoolExecutor(len(submissions)) as executor:
        executor.map(post_submission, submissions)


def test_50_requests_for_overlapping_slots_in_5_processes_create_one_appointment(app, owner):
    page = BookingPage(app, owner)
    start_date = get_current_time().date() + timedelta(days=2)
    overlapping_slots = page.list_slots(start_date, end_date=start_date + timedelta(days=7))[:2]
    request_count = PROCESS_COUNT * REQUESTS_PER_PROCESS
    submissions = [
        page.build_submission(start_at=overlapping_slots[index % 2], phone=f"20255501{index:02}")
        for index in range(request_count)
    ]
    context = get_context("fork")
    barrier, status_codes = context.Barrier(request_count), context.Queue()
    processes = [
        context.Process(
            target=post_submissions,
            args=(
                app,
                f"{page.path}/requests",
                submissions[index::PROCESS_COUNT],
                barrier,
                status_codes,
            ),
        )
        for index in range(PROCESS_COUNT)
    ]

    for process in processes:
        process.start()
    results = sorted(status_codes.get(timeout=TIMEOUT_SECONDS) for _ in submissions)
    for process in processes:
        process.join()

    assert results == [201] + [409] * 49
    assert len(owner.pull_rows("appointments")) == 1
