pytest_plugins = [
    "tests.support.application",
    "tests.support.community",
    "tests.support.recorders",
    "tests.support.stub_servers",
    "tests.support.live_server",
    "tests.support.migrations",
]
