"""JSON logs that hold no member text."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return the type and frames of each chained exception. Messages can quote member text."""
    descriptions: list[dict[str, object]] = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        frames = traceback.extract_tb(error.__traceback__)
        descriptions.append(
            {
                "type": f"{type(error).__module__}.{type(error).__qualname__}",
                "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
            }
        )
        error = error.__cause__
    return descriptions


def _remove_library_arguments(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Log only the template of a library's exception message, which interpolates the exception."""
    if "exc_info" in event:
        event["event"] = str(event["_record"].msg)
    return event


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *shared_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[*shared_processors, _remove_library_arguments],
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.ExceptionRenderer(describe_exception),
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
