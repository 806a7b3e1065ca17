"""Illustrations that stand in for the photos in the demo data."""

from collections.abc import Callable
from functools import cache
from io import BytesIO

from PIL import Image, ImageFilter, ImageOps
from PIL.ImageDraw import ImageDraw

PHOTO_SIZE = (800, 600)


def draw_repaired_trap(canvas: ImageDraw) -> None:
    canvas.rectangle((0, 500, 800, 600), fill="#6B5B49")
    canvas.rounded_rectangle((110, -60, 560, 110), radius=60, fill="#AEB7BF")
    canvas.rectangle((305, 110, 365, 300), fill="#F1F1EC")
    canvas.arc((305, 190, 525, 410), start=0, end=180, fill="#F1F1EC", width=60)
    canvas.arc((465, 190, 685, 410), start=180, end=270, fill="#F1F1EC", width=60)
    canvas.rectangle((574, 190, 800, 250), fill="#F1F1EC")
    for nut_box in [(293, 120, 377, 150), (293, 270, 377, 304), (453, 280, 537, 314)]:
        canvas.rounded_rectangle(nut_box, radius=6, fill="#C9CBC4")


def draw_leaking_trap(canvas: ImageDraw) -> None:
    draw_repaired_trap(canvas)
    canvas.ellipse((250, 520, 590, 584), fill="#7FA9C4")
    canvas.ellipse((365, 540, 465, 562), outline="#C8E2F2", width=3)
    for top in (412, 452, 494):
        canvas.polygon([(415, top), (406, top + 18), (424, top + 18)], fill="#8CC4EA")
        canvas.ellipse((405, top + 11, 425, top + 31), fill="#8CC4EA")


def draw_exit_sign(canvas: ImageDraw) -> None:
    canvas.rectangle((150, 270, 650, 600), fill="#3D4752")
    for left in (168, 404):
        canvas.rectangle((left, 288, left + 228, 600), fill="#2F5F8F")
        canvas.rectangle((left + 74, 330, left + 154, 480), fill="#BBD4E4")
        canvas.rounded_rectangle((left + 20, 530, left + 208, 552), radius=8, fill="#C4CAD0")
    canvas.rounded_rectangle(
        (260, 90, 540, 225), radius=12, fill="#DAD8D0", outline="#8B8A84", width=5
    )
    canvas.text((400, 158), "EXIT", fill="#6E4A48", anchor="mm", font_size=96, stroke_width=2)


def draw_extinguisher(canvas: ImageDraw) -> None:
    canvas.arc((255, 130, 505, 560), start=150, end=272, fill="#1E2226", width=20)
    canvas.rectangle((375, 115, 425, 190), fill="#B9BEC4")
    canvas.line([(375, 112), (505, 66)], fill="#24282D", width=18)
    canvas.line([(400, 128), (510, 128)], fill="#24282D", width=16)
    canvas.rounded_rectangle((315, 175, 485, 640), radius=75, fill="#C0271D")
    canvas.rectangle((340, 320, 460, 480), fill="#F4F1E8")
    canvas.text((400, 400), "ABC", fill="#24282D", anchor="mm", font_size=46, stroke_width=1)
    canvas.line([(425, 160), (550, 215)], fill="#F4F1E8", width=3)
    canvas.rounded_rectangle((505, 205, 605, 350), radius=10, fill="#F2C744")
    for top in range(245, 340, 24):
        canvas.line([(520, top), (590, top)], fill="#7A6215", width=4)


def draw_pressure_gauge(canvas: ImageDraw) -> None:
    canvas.rectangle((0, 500, 800, 570), fill="#A8683C")
    canvas.rectangle((372, 420, 428, 505), fill="#C2A04A")
    canvas.ellipse((205, 50, 595, 440), fill="#F7F6F0", outline="#39414A", width=20)
    for start, end, color in [(135, 205, "#8793A5"), (205, 305, "#2F9159"), (305, 45, "#C0392B")]:
        canvas.arc((250, 95, 550, 395), start=start, end=end, fill=color, width=22)
    canvas.line([(400, 245), (510, 175)], fill="#1E2226", width=9)
    canvas.ellipse((382, 227, 418, 263), fill="#1E2226")
    canvas.text((400, 340), "bar", fill="#39414A", anchor="mm", font_size=40)


def draw_ceiling_stain(canvas: ImageDraw) -> None:
    for stain_box in [(250, 190, 480, 370), (360, 230, 530, 385), (300, 170, 440, 280)]:
        canvas.ellipse(stain_box, fill="#C2A173")
    canvas.ellipse((320, 230, 460, 335), fill="#A67F4E")
    for left in (-70, 230, 550):
        canvas.line([(left + 20, 0), (left, 600)], fill="#FAFAF7", width=12)
    for top in (140, 420):
        canvas.line([(0, top), (800, top + 14)], fill="#FAFAF7", width=12)
    canvas.polygon([(572, 157), (800, 161), (800, 427), (563, 423)], fill="#FFFDEB")


def draw_broken_swing(canvas: ImageDraw) -> None:
    canvas.rectangle((0, 390, 800, 600), fill="#6F9A55")
    canvas.ellipse((30, 450, 770, 620), fill="#9A7248")
    for top_x, foot_x in [(150, 80), (150, 190), (650, 610), (650, 720)]:
        canvas.line([(top_x, 100), (foot_x, 530)], fill="#1F5FA6", width=18)
    for chain_x, bottom in [(255, 420), (355, 420), (450, 420), (550, 300)]:
        canvas.line([(chain_x, 100), (chain_x, bottom)], fill="#565D66", width=5)
    canvas.line([(130, 100), (670, 100)], fill="#E2A21B", width=24)
    canvas.line([(245, 422), (365, 422)], fill="#22262B", width=18)
    canvas.line([(448, 414), (486, 524)], fill="#22262B", width=18)


# Each scene is its drawing function and the background's top and bottom colours.
SCENES: dict[str, tuple[Callable[[ImageDraw], None], str, str]] = {
    "broken_swing": (draw_broken_swing, "#8FBFE8", "#F0F5F8"),
    "ceiling_stain": (draw_ceiling_stain, "#E6E4DC", "#C6C4BB"),
    "exit_sign": (draw_exit_sign, "#B5B09F", "#DDD8C7"),
    "extinguisher": (draw_extinguisher, "#D5DBDF", "#9AA5AE"),
    "leaking_trap": (draw_leaking_trap, "#2F353C", "#6A7078"),
    "pressure_gauge": (draw_pressure_gauge, "#7C8791", "#4A535C"),
    "repaired_trap": (draw_repaired_trap, "#46586A", "#8798A8"),
}


@cache
def render_scene(scene_name: str) -> bytes:
    """Return the JPEG of `scene_name`, a key of SCENES."""
    draw_scene, top_color, bottom_color = SCENES[scene_name]
    gradient = Image.linear_gradient("L").resize(PHOTO_SIZE)
    image = ImageOps.colorize(gradient, top_color, bottom_color)
    draw_scene(ImageDraw(image))
    output = BytesIO()
    image.filter(ImageFilter.SMOOTH).save(output, "JPEG", quality=85)
    return output.getvalue()
